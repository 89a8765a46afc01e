import {minutesInHour} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {formatReminderOffset} from '../formatReminderOffset';
import {setReminderDefaultHours} from '../reminderMutations';
import {selectReminderSettings} from '../reminderQueries';
import {REMINDER_HOUR_OPTIONS} from '@stublight/domain/reminders/concertReminders';

export function DefaultReminderPicker(): ReactElement {
  const {t} = useTranslation('reminders');
  const runMutation = useDatabaseMutation();
  const settings = useDatabaseQuery(selectReminderSettings, []);
  return (
    <ChipGroup>
      {[...REMINDER_HOUR_OPTIONS, null].map(hours => (
        <Chip
          key={String(hours)}
          role="radio"
          label={
            hours === null
              ? t('settings.off')
              : formatReminderOffset(hours * minutesInHour)
          }
          isSelected={hours === settings?.defaultHours}
          onPress={() =>
            runMutation((database, nowMs) =>
              setReminderDefaultHours(database, hours, nowMs),
            )
          }
        />
      ))}
    </ChipGroup>
  );
}
