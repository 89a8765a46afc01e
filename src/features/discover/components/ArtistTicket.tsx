import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../components/artwork/Perforation';
import {AppText} from '../../../components/primitives/AppText';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme/metrics';
import {formatReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';
import {ArtistCard} from './ArtistCard';

export function ArtistTicket({
  artist,
  seenCount,
  reason,
}: Recommendation): ReactElement {
  const {t} = useTranslation('discover');
  const styles = useStyles();
  const palette = getArtworkPalette(artist);
  return (
    <ArtistCard artist={artist} width={200} style={styles.ticket}>
      <PaletteSurface palette={palette} fill="primary" style={styles.band}>
        <AppText variant="overline">
          {t('seenCount', {count: seenCount})}
        </AppText>
      </PaletteSurface>
      <Perforation lineColor={palette.dark} notchSize={14} />
      <PaletteSurface palette={palette} fill="light" style={styles.body}>
        <AppText variant="subheading" numberOfLines={2}>
          {artist.name}
        </AppText>
        <AppText variant="monoSmall" style={styles.reason}>
          {formatReason(reason)}
        </AppText>
      </PaletteSurface>
    </ArtistCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  ticket: {
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  band: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: MIN_TOUCH_SIZE,
  },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  reason: {textTransform: 'uppercase'},
}));
