import {minutesInHour} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {REMINDER_HOUR_OPTIONS} from '@stublight/domain/reminders/concertReminders';
import {OptionGrid} from '../../../components/dates/OptionGrid';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {formatReminderOffset} from '../formatReminderOffset';
import {selectReminderSettings} from '../queries/reminderQueries';
import {setReminderDefaultHours} from '../reminderMutations';

const OFF_VALUE = 'off';

export function DefaultReminderPicker(): ReactElement {
  const {t} = useTranslation('reminders');
  const runMutation = useDatabaseMutation();
  const settings = useDatabaseQuery(selectReminderSettings, []);
  const hourOptions = REMINDER_HOUR_OPTIONS.map(hours => ({
    value: String(hours),
    label: formatReminderOffset(hours * minutesInHour),
  }));

  function saveOption(value: string): void {
    const hours = value === OFF_VALUE ? null : Number(value);
    runMutation((database, nowMs) =>
      setReminderDefaultHours(database, hours, nowMs),
    );
  }

  return (
    <OptionGrid
      label={t('settings.defaultTitle')}
      options={[...hourOptions, {value: OFF_VALUE, label: t('settings.off')}]}
      selectedValue={settings && String(settings.defaultHours ?? OFF_VALUE)}
      columnCount={2}
      onSelect={saveOption}
    />
  );
}
