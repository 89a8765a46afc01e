import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_DESCRIPTION_LENGTH} from '@stublight/domain/limits';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {StepTitle} from '../../components/layout/StepTitle';
import {Button} from '../../components/primitives/Button';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useFormatters} from '../../i18n/useFormatters';
import {AvailabilityNotice} from './components/AvailabilityNotice';
import {ManualEntryButton} from './components/ManualEntryButton';
import {useReadDescriptionMutation} from './extractionApi';
import {useExtraction} from './useExtraction';

export function DescribeScreen(): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'describe'});
  const {formatNumber} = useFormatters();
  const [readDescription] = useReadDescriptionMutation();
  const {remainingCount, isAvailable, isExtracting, openDraft} =
    useExtraction();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const description = text.trim();
  const isTooLong = description.length > MAX_DESCRIPTION_LENGTH;
  const lengths = {
    length: formatNumber(description.length),
    maxLength: formatNumber(MAX_DESCRIPTION_LENGTH),
  };
  const emptyError =
    wasSubmitted && description === '' ? t('empty') : undefined;

  async function submitDescription(): Promise<void> {
    setWasSubmitted(true);
    if (description === '' || isTooLong) return;
    await openDraft({
      source: 'description',
      fallbackValues: {notes: description},
      extract: today =>
        readDescription({
          text: description,
          today,
          timezone: getDeviceTimezone(),
        }).unwrap(),
    });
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
            onPress={submitDescription}
          />
        ) : (
          <ManualEntryButton draft={{values: {notes: description}}} />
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
        style={styles.input}
      />
      <ListCard>
        <ListRow
          icon="calendar-blank-outline"
          title={t('tips.dateTitle')}
          subtitle={t('tips.dateExample')}
        />
        <ListRow
          icon="star-outline"
          title={t('tips.detailsTitle')}
          subtitle={t('tips.detailsExample')}
        />
      </ListCard>
      <DiscardGuard hasUnsavedChanges={description !== ''} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Keeps the length error in view below a long text.
  input: {maxHeight: 220},
});
