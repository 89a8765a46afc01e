import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../components/artwork/Perforation';
import {StubEdgeText} from '../../../components/concerts/StubText';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import {Icon} from '../../../components/primitives/Icon';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';
import type {CompanionDetails} from '../queries/selectCompanionDetails';
import {YearBars} from './YearBars';

const {yolk, cobalt} = ARTWORK_PALETTES;
const AVATAR_SIZE = 48;

interface CompanionTicketProps {
  name: string;
  details: CompanionDetails;
}

export function CompanionTicket({
  name,
  details: {attendedCount, yearCounts},
}: CompanionTicketProps): ReactElement {
  const {t} = useTranslation('companions');
  const {formatNumber} = useFormatters();
  return (
    <View style={styles.ticket}>
      <PaletteSurface palette={yolk} fill="primary" style={styles.body}>
        <View style={styles.heading}>
          <View accessible style={styles.total}>
            <AppText
              variant="title"
              allowFontScaling={false}
              style={styles.count}>
              {formatNumber(attendedCount)}
            </AppText>
            <AppText variant="header">
              {t('together', {count: attendedCount})}
            </AppText>
          </View>
          <View style={styles.ring}>
            <PaletteSurface palette={cobalt} fill="dark" style={styles.user}>
              <Icon name="account" size={26} />
            </PaletteSurface>
          </View>
          <View style={[styles.ring, styles.overlappingRing]}>
            <Avatar name={name} size={AVATAR_SIZE} />
          </View>
        </View>
        {yearCounts.length > 1 && <YearBars yearCounts={yearCounts} />}
      </PaletteSurface>
      <Perforation isVertical lineColor={yolk.dark} notchSize={18} />
      <PaletteSurface palette={yolk} fill="primary" style={styles.stub}>
        <StubEdgeText isLarge text={t('admitTwo')} />
      </PaletteSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    minHeight: 148,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.ticket,
  },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 18,
    paddingVertical: 12,
  },
  heading: {flexDirection: 'row', alignItems: 'flex-start'},
  total: {flex: 1},
  count: {fontSize: 58, lineHeight: 64, letterSpacing: -2},
  ring: {
    marginTop: 6,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: yolk.light,
  },
  overlappingRing: {marginLeft: -14},
  user: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  stub: {justifyContent: 'center', paddingHorizontal: 16},
});
