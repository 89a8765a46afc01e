import {chunk, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {AppText} from '../primitives/AppText';
import {Touchable} from '../primitives/Touchable';

const MAX_NARROW_COLUMN_COUNT = 4;

interface OptionGridProps {
  label: string;
  options: {value: string; label: string}[];
  selectedValue: string | undefined;
  /** At the default text size. */
  columnCount: number;
  onSelect: (value: string) => void;
}

export function OptionGrid({
  label,
  options,
  selectedValue,
  columnCount,
  onSelect,
}: OptionGridProps): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const rowLength = Math.min(
    isNarrow ? MAX_NARROW_COLUMN_COUNT : columnCount,
    Math.ceil(columnCount / fontScale),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(options, rowLength).map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map(option => {
            const isSelected = option.value === selectedValue;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(option.value)}
                style={[
                  styles.cell,
                  styles.option,
                  isSelected && styles.selected,
                ]}>
                <AppText
                  variant="label"
                  align="center"
                  color={isSelected ? 'onAccentFill' : 'text'}>
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
          {range(rowLength - rowOptions.length).map(index => (
            <View key={index} style={styles.cell} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {gap: 6},
  row: {flexDirection: 'row', gap: 6},
  cell: {flex: 1},
  option: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
}));
