import {clamp} from 'es-toolkit';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {useWishlistActions} from '../../wishlist/useWishlistActions';
import {useRecommendationActions} from '../useRecommendationActions';

const MAX_WIDTH_SCALE = 2;

interface ArtistCardProps {
  artist: ArtistInput;
  /** At the default text size. */
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** Opens the artist, under a wishlist button in its top corner. */
export function ArtistCard({
  artist,
  width,
  style,
  children,
}: PropsWithChildren<ArtistCardProps>): ReactElement {
  const {t} = useTranslation('discover');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {openArtist} = useRecommendationActions();
  const {addArtist} = useWishlistActions();
  return (
    <View style={{width: width * clamp(fontScale, 1, MAX_WIDTH_SCALE)}}>
      <Touchable
        onPress={() => openArtist(artist)}
        style={[styles.card, style]}>
        {children}
      </Touchable>
      <Touchable
        aria-label={t('addToWishlist', {name: artist.name})}
        onPress={() => addArtist(artist)}
        style={styles.touchTarget}>
        <View style={styles.button}>
          <Icon name="bookmark-plus-outline" color="artworkLight" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {flexGrow: 1},
  touchTarget: {position: 'absolute', top: 0, right: 0, padding: 6},
  button: {
    padding: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.overlay,
  },
}));
