import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {SIGN_IN_CODE_LENGTH} from '@stublight/domain/account/authSchemas';
import {Field} from '../../../components/forms/Field';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Digits that do not fit after `code` start a new code, as a paste or autofill into a used field does. */
function parseCode(text: string, code: string): string {
  const digits = text.replace(/\D/g, '');
  const newDigits =
    digits.length > SIGN_IN_CODE_LENGTH ? digits.replace(code, '') : digits;
  return newDigits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** One real input, for autofill, paste and screen readers, over a cell for each digit. */
export function CodeInput({
  code,
  error,
  onChange,
}: CodeInputProps): ReactElement {
  const {t} = useTranslation('auth');
  const inactiveTone = error ? 'error' : 'neutral';
  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {range(SIGN_IN_CODE_LENGTH).map(index => (
            <Card
              key={index}
              tone={index === code.length ? 'accent' : inactiveTone}
              style={styles.cell}>
              <AppText variant="monoLarge">{code[index]}</AppText>
            </Card>
          ))}
        </View>
        <TextInput
          aria-label={t('code')}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={text => onChange(parseCode(text, code))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', gap: 8},
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, fontSize: 1},
});
