import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  hasKnownDay,
  parsePartialDate,
} from '@stublight/domain/concerts/concertSchedule';
import {DateSheet} from '../../../components/dates/DateSheet';
import {TimeSheet} from '../../../components/dates/TimeSheet';
import {Field, getFieldTone} from '../../../components/forms/Field';
import {SelectButton} from '../../../components/forms/SelectButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {useFormatters} from '../../../i18n/useFormatters';
import {getFormStatus, type ConcertFormValues} from '../concertFormValues';
import {useFormField} from '../useFormField';
import {useUncertaintyWarning} from '../useUncertaintyWarning';

export function ScheduleField(): ReactElement {
  const {t} = useTranslation('concertForm');
  const {formatConcertDate, formatTime} = useFormatters();
  const date = useFormField('date');
  const startTime = useFormField('startTime');
  const status = useFormField('status');
  const {getValues} = useFormContext<ConcertFormValues>();
  const dateWarning = useUncertaintyWarning('date', date);
  const timeWarning = useUncertaintyWarning('startTime', startTime);
  const [dateSheet, openDateSheet] = useSheet();
  const [timeSheet, openTimeSheet] = useSheet();
  const concertDate = date.value === '' ? null : parsePartialDate(date.value);

  /** A cancelled concert that moves to a future date is upcoming again. */
  function changeDate(nextDate: string): void {
    const isFuture =
      getFormStatus(
        {...getValues(), date: nextDate, status: 'attended'},
        Date.now(),
      ) === 'upcoming';
    if (status.value === 'cancelled' && isFuture && nextDate !== date.value)
      status.setValue('upcoming');
    date.setValue(nextDate);
  }

  return (
    <Field
      label={t('when')}
      error={date.error}
      warning={dateWarning ?? timeWarning}>
      <View style={styles.row}>
        <SelectButton
          icon="calendar-blank-outline"
          label={t('date')}
          value={concertDate && formatConcertDate(concertDate, 'full')}
          tone={getFieldTone({error: date.error, warning: dateWarning})}
          onPress={openDateSheet}
          style={styles.date}
        />
        {(concertDate === null || hasKnownDay(concertDate)) && (
          <SelectButton
            icon="clock-outline"
            label={t('time')}
            value={startTime.value && formatTime(startTime.value)}
            tone={getFieldTone({warning: timeWarning})}
            onPress={openTimeSheet}
            style={styles.time}
          />
        )}
      </View>
      <DateSheet
        {...dateSheet}
        allowsPartialDate
        title={t('dateTitle')}
        date={date.value}
        onSelect={changeDate}
      />
      <TimeSheet
        {...timeSheet}
        title={t('startTime')}
        subtitle={t('venueTime')}
        time={startTime.value}
        onChange={startTime.setValue}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  date: {flexGrow: 8, maxWidth: '100%'},
  time: {flexGrow: 1},
});
