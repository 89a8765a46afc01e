import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {IconButton} from '../../../components/primitives/IconButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {BrandMark} from '../../sharing/BrandMark';
import {ShareImageSheet} from '../../sharing/ShareImageSheet';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {Passport} from './Passport';
import {PrintedTotals} from './PrintedTotals';

export function SharePassportButton({
  overview,
}: {
  overview: StatsOverview;
}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'passport'});
  const [shareSheet, openShareSheet] = useSheet();
  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('share')}
        onPress={openShareSheet}
      />
      <ShareImageSheet
        {...shareSheet}
        title={t('share')}
        fileName="stublight-passport.png"
        image={
          <PaletteSurface
            palette={ARTWORK_PALETTES.cobalt}
            fill="light"
            style={styles.image}>
            <Passport overview={overview} />
            <PrintedTotals overview={overview} />
            <BrandMark />
          </PaletteSurface>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: {gap: 16, padding: SCREEN_GUTTER},
});
