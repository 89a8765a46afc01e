import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';
import {TYPOGRAPHY} from '../../../theme/typography';

interface OptionPickerProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** The platform's picker: a wheel on iOS, and a dialog on Android. */
export function OptionPicker<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionPickerProps<Value>): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={selectedValue}
        onValueChange={value => onSelect(value)}
        dropdownIconColor={colors.textSubtle}
        style={styles.picker}
        itemStyle={styles.item}>
        {values.map(value => (
          <Picker.Item
            key={value}
            value={value}
            label={getLabel(value)}
            style={styles.item}
          />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  picker: {
    ...TYPOGRAPHY.input,
    minHeight: 52,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  item: {...TYPOGRAPHY.input, color: colors.text, backgroundColor: colors.card},
}));
