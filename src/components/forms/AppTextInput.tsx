import type {ComponentPropsWithRef, ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import {TYPOGRAPHY} from '../../theme/typography';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A borderless themed input that fills the rest of its row. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const {colors, isDark} = useTheme();
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSubtle}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[
        styles.input,
        inputProps.multiline
          ? [TYPOGRAPHY.body, styles.multiline]
          : TYPOGRAPHY.input,
        {color: colors.text},
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: 12,
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
});
