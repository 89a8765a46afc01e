import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {Icon, type IconName} from '../primitives/Icon';
import {useToneStyle} from '../primitives/useToneStyle';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {Field, getFieldTone, type FieldMessages} from './Field';

interface TextFieldProps extends AppTextInputProps, FieldMessages {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  warning,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const tone = getFieldTone({error, warning});
  const toneStyle = useToneStyle(tone);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      warning={warning}>
      <View
        style={[
          styles.box,
          toneStyle,
          isFocused && tone === 'neutral' && styles.focused,
        ]}>
        {icon && <Icon name={icon} color="textSubtle" />}
        <AppTextInput
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  focused: {borderColor: colors.accent},
  trailing: {marginRight: -12},
}));
