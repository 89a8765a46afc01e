import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, TextStyle} from 'react-native';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {FormScreen} from '../../../components/forms/FormScreen';
import {TextField} from '../../../components/forms/TextField';
import {StepTitle} from '../../../components/layout/StepTitle';
import {Button} from '../../../components/primitives/Button';
import {useFormatters} from '../../../i18n/useFormatters';
import {useExtraction, type ExtractionInput} from '../useExtraction';
import {AvailabilityNotice} from './AvailabilityNotice';
import {ManualEntryButton} from './ManualEntryButton';

interface TextExtractionScreenProps {
  keyPrefix: 'describe' | 'paste';
  maxLength: number;
  inputStyle: StyleProp<TextStyle>;
  buildInput: (text: string) => ExtractionInput;
  children?: ReactNode;
}

export function TextExtractionScreen({
  keyPrefix,
  maxLength,
  inputStyle,
  buildInput,
  children,
}: TextExtractionScreenProps): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix});
  const {formatNumber} = useFormatters();
  const {remainingCount, isAvailable, isExtracting, openDraft} =
    useExtraction();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const trimmedText = text.trim();
  const input = buildInput(trimmedText);
  const isTooLong = trimmedText.length > maxLength;
  const lengths = {
    length: formatNumber(trimmedText.length),
    maxLength: formatNumber(maxLength),
  };
  const emptyError =
    wasSubmitted && trimmedText === '' ? t('empty') : undefined;

  async function submitText(): Promise<void> {
    setWasSubmitted(true);
    if (trimmedText === '' || isTooLong) return;
    await openDraft(input);
  }

  return (
    <FormScreen
      title={t('title')}
      backButton="close"
      footer={
        isAvailable ? (
          <Button
            icon="creation"
            label={t(isExtracting ? 'reading' : 'submit')}
            isLoading={isExtracting}
            onPress={submitText}
          />
        ) : (
          <ManualEntryButton draft={{values: input.fallbackValues}} />
        )
      }>
      <StepTitle title={t('heading')} description={t('description')} />
      <AvailabilityNotice remainingCount={remainingCount} />
      <TextField
        multiline
        label={t('label')}
        placeholder={t('placeholder')}
        hint={t('length', lengths)}
        error={isTooLong ? t('tooLong', lengths) : emptyError}
        readOnly={isExtracting}
        value={text}
        onChangeText={setText}
        style={inputStyle}
      />
      {children}
      <DiscardGuard hasUnsavedChanges={trimmedText !== ''} />
    </FormScreen>
  );
}
