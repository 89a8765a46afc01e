import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {
  hasKnownDay,
  type ConcertDate,
} from '@stublight/domain/concerts/concertSchedule';
import {useFormatters} from '../../i18n/useFormatters';
import {useTheme} from '../../theme/ThemeContext';
import {PaletteSurface} from '../artwork/PaletteSurface';
import {StubText} from './StubText';

interface DateBlockProps {
  date: ConcertDate;
  palette: ArtworkPalette;
  /** What stands under the day. */
  caption?: 'shortMonth' | 'shortWeekday';
  /** The colour behind the block, which shows through its notches. */
  surface?: 'background' | 'card';
}

/** A small stub with the known part of a date. Its row's label names the date for the screen reader. */
export function DateBlock({
  date,
  palette,
  caption = 'shortMonth',
  surface = 'background',
}: DateBlockProps): ReactElement {
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const partialDateStyle =
    date.datePrecision === 'year' ? 'year' : 'shortMonth';
  const notchStyle = [styles.notch, {backgroundColor: colors[surface]}];
  return (
    <PaletteSurface
      aria-hidden
      palette={palette}
      fill="primary"
      style={styles.block}>
      {hasKnownDay(date) && (
        <StubText variant="stubTitle">
          {Number(date.localDate.slice(8))}
        </StubText>
      )}
      <StubText variant="stubValue">
        {formatDate(
          date.localDate,
          hasKnownDay(date) ? caption : partialDateStyle,
        )}
      </StubText>
      <View style={[notchStyle, styles.leftNotch]} />
      <View style={[notchStyle, styles.rightNotch]} />
    </PaletteSurface>
  );
}

const styles = StyleSheet.create({
  block: {
    minWidth: 40,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    overflow: 'hidden',
    borderRadius: 9,
  },
  notch: {
    position: 'absolute',
    top: '52%',
    width: 6,
    height: 6,
    borderRadius: 3,
  },
  leftNotch: {left: -3},
  rightNotch: {right: -3},
});
