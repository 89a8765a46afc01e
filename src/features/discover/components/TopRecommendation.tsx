import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {ArtworkBanner} from '../../../components/artwork/ArtworkBanner';
import {AppText} from '../../../components/primitives/AppText';
import {Touchable} from '../../../components/primitives/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {DarkThemeScope} from '../../../theme/ThemeContext';
import {formatReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';
import {useRecommendationActions} from '../useRecommendationActions';
import {RecommendationButtons} from './RecommendationButtons';

export function TopRecommendation({
  artist,
  reason,
}: Recommendation): ReactElement {
  const {t} = useTranslation('discover');
  const styles = useStyles();
  const {openArtist} = useRecommendationActions();
  return (
    <View>
      <Touchable onPress={() => openArtist(artist)}>
        <ArtworkBanner
          artwork={<ArtistImage artist={artist} />}
          badge={t('topPick')}
          scrimOpacity={0.85}
          style={styles.banner}>
          <AppText variant="heading" numberOfLines={3}>
            {artist.name}
          </AppText>
          <AppText variant="caption">{formatReason(reason)}</AppText>
        </ArtworkBanner>
      </Touchable>
      <DarkThemeScope>
        <View style={styles.buttons}>
          <RecommendationButtons artist={artist} isOnArtwork />
        </View>
      </DarkThemeScope>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: 196,
    borderRadius: RADII.ticket,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  buttons: {
    position: 'absolute',
    top: 12,
    right: 13,
    flexDirection: 'row',
    gap: 8,
  },
}));
