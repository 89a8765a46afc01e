import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import type {LogReader} from '../useLogReader';
import {ImportStepTitle, StepScreen} from './StepScreen';

interface PasteStepProps {
  reader: LogReader;
  text: string;
  onTextChange: (text: string) => void;
  onBack: () => void;
}

export function PasteStep({
  reader,
  text,
  onTextChange,
  onBack,
}: PasteStepProps): ReactElement {
  const {t} = useTranslation('csvImport', {keyPrefix: 'paste'});

  function changeText(nextText: string): void {
    reader.clearError();
    onTextChange(nextText);
  }

  return (
    <StepScreen
      step="pick"
      onBack={onBack}
      actions={
        <Button
          label={t('action')}
          disabled={text.trim() === ''}
          isLoading={reader.isReading}
          onPress={() => reader.openText(text)}
        />
      }>
      <ImportStepTitle
        step="pick"
        title={t('title')}
        description={t('description')}
      />
      <TextField
        multiline
        label={t('label')}
        placeholder={t('placeholder')}
        hint={t('hint')}
        error={reader.errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 260, maxHeight: 260},
});
