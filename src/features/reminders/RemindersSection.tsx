import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {toWallClock} from '@stublight/domain/time/timezones';
import {Section} from '../../components/layout/Section';
import {AppText} from '../../components/primitives/AppText';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useSheet} from '../../components/sheets/useSheet';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {useFormatters} from '../../i18n/useFormatters';
import {AddReminderSheet} from './components/AddReminderSheet';
import {AddToCalendarRow} from './components/AddToCalendarRow';
import {PermissionNotice} from './components/PermissionNotice';
import {ReminderRow} from './components/ReminderRow';
import {selectReminderSchedule} from './queries/reminderQueries';

export function RemindersSection({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation(['reminders', 'common']);
  const {formatTime} = useFormatters();
  const [addSheet, openAddSheet] = useSheet();
  const schedule = useTimeDependentQuery(selectReminderSchedule, concert);
  if (concert.status !== 'upcoming' || schedule === undefined) return null;

  const {reminders, options} = schedule;
  const addAction = {
    label: t('common:add'),
    accessibilityLabel: t('addReminder'),
    onPress: openAddSheet,
  };
  return (
    <Section
      icon="bell-outline"
      title={t('title')}
      action={options.length > 0 ? addAction : undefined}>
      <PermissionNotice />
      <ListCard>
        {reminders.map(reminder => (
          <ReminderRow
            key={reminder.offsetMinutes}
            concertId={concert.id}
            reminder={reminder}
          />
        ))}
        {reminders.length === 0 && (
          <ListRow icon="bell-off-outline" tone="neutral" title={t('none')} />
        )}
        <AddToCalendarRow concert={concert} />
      </ListCard>
      {concert.datePrecision !== 'time' && (
        <AppText variant="caption" color="textSubtle">
          {t('assumedStartTime', {
            time: formatTime(
              toWallClock(concert.startAt, concert.timezone).localTime,
            ),
          })}
        </AppText>
      )}
      <AddReminderSheet
        {...addSheet}
        concertId={concert.id}
        options={options}
      />
    </Section>
  );
}
