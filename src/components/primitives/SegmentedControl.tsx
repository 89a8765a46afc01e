import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  segments: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Underlined tabs that switch the content below them. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {segments.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}>
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textSubtle'}
              maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: -1,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
