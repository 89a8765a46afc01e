import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TimeSheet} from '../../../components/dates/TimeSheet';
import {Field, getFieldTone} from '../../../components/forms/Field';
import {SelectButton} from '../../../components/forms/SelectButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {useFormatters} from '../../../i18n/useFormatters';
import {useFormField} from '../useFormField';

export function EndTimeField(): ReactElement {
  const {t} = useTranslation('concertForm');
  const {formatTime} = useFormatters();
  const startTime = useFormField('startTime').value;
  const endTime = useFormField('endTime');
  const [timeSheet, openTimeSheet] = useSheet();
  const isNextDay =
    startTime !== null && endTime.value !== null && endTime.value < startTime;
  // A new start time does not revalidate this field.
  const error = endTime.value === startTime ? endTime.error : undefined;
  return (
    <Field
      label={t('sections.endTime')}
      error={error}
      hint={isNextDay ? t('endsNextDay') : undefined}>
      <SelectButton
        icon="clock-end"
        label={t('sections.endTime')}
        value={endTime.value && formatTime(endTime.value)}
        tone={getFieldTone({error})}
        onPress={openTimeSheet}
      />
      <TimeSheet
        {...timeSheet}
        title={t('sections.endTime')}
        subtitle={t('venueTime')}
        time={endTime.value}
        onChange={endTime.setValue}
      />
    </Field>
  );
}
