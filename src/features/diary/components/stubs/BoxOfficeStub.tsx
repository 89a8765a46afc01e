import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../../components/artwork/Perforation';
import {StubOutcome} from '../../../../components/concerts/StubOutcome';
import {StubText} from '../../../../components/concerts/StubText';
import {useFormatters} from '../../../../i18n/useFormatters';
import type {DiaryEntry} from '../../queries/selectDiaryEntries';

const COUNTERFOIL_WIDTH = 30;
const BARCODE_PATH = range(17)
  .map(index => `M0 ${index * 4}h1v${1 + ((index * index) % 7) / 2}H0Z`)
  .join('');

export function BoxOfficeStub({concerts}: DiaryEntry): ReactElement {
  const {formatConcertDate, formatMoney} = useFormatters();
  const [concert] = concerts;
  const {headliner, venue, priceMinorUnits, currency} = concert;
  const palette = getArtworkPalette(headliner);
  return (
    <>
      <PaletteSurface palette={palette} fill="light" style={styles.paper}>
        <View style={[styles.band, {backgroundColor: palette.primary}]}>
          <StubText variant="stubCaption" numberOfLines={2}>
            {venue.name}
          </StubText>
        </View>
        <View style={styles.body}>
          <View style={styles.print}>
            <View style={styles.title}>
              <StubText
                variant="stubValue"
                numberOfLines={2}
                style={styles.titleText}>
                {headliner.name}
              </StubText>
            </View>
            <StubText variant="stubValue">
              {formatConcertDate(concert)}
            </StubText>
            <View style={styles.line}>
              <StubText variant="stubValue" style={styles.price}>
                {priceMinorUnits !== null && currency
                  ? formatMoney(priceMinorUnits, currency)
                  : venue.city}
              </StubText>
              <StubOutcome concerts={concerts} />
            </View>
          </View>
          <View style={styles.counterfoil}>
            <Svg
              width={14}
              height={68}
              viewBox="0 0 1 68"
              preserveAspectRatio="none">
              <Path d={BARCODE_PATH} fill={palette.dark} />
            </Svg>
          </View>
        </View>
      </PaletteSurface>
      <View style={styles.perforation}>
        <Perforation isVertical lineColor={palette.dark} notchSize={10} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  paper: {flex: 1},
  band: {
    paddingLeft: 10,
    paddingRight: COUNTERFOIL_WIDTH + 4,
    paddingVertical: 6,
  },
  body: {flex: 1, flexDirection: 'row'},
  print: {flex: 1, paddingLeft: 10, paddingRight: 6, paddingBottom: 8},
  title: {flex: 1, justifyContent: 'center'},
  titleText: {fontSize: 15, lineHeight: 18, letterSpacing: -0.4},
  line: {flexDirection: 'row', alignItems: 'center', gap: 4},
  price: {flex: 1},
  counterfoil: {
    width: COUNTERFOIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  perforation: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: COUNTERFOIL_WIDTH,
    flexDirection: 'row',
  },
});
