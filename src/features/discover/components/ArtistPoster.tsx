import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {AppText} from '../../../components/primitives/AppText';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {formatReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';
import {ArtistCard} from './ArtistCard';

export function ArtistPoster({artist, reason}: Recommendation): ReactElement {
  const styles = useStyles();
  return (
    <ArtistCard artist={artist} width={150} style={styles.poster}>
      <View style={styles.image}>
        <ArtistImage artist={artist} />
      </View>
      <PaletteSurface
        palette={getArtworkPalette(artist)}
        fill="light"
        style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {artist.name}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {formatReason(reason)}
        </AppText>
      </PaletteSurface>
    </ArtistCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  poster: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  image: {height: 124},
  text: {flexGrow: 1, paddingHorizontal: 12, paddingVertical: 9},
}));
