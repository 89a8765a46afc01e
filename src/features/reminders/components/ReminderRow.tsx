import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConcertReminder} from '@stublight/domain/reminders/concertReminders';
import {IconButton} from '../../../components/primitives/IconButton';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {useFormatters} from '../../../i18n/useFormatters';
import {formatFireAt} from '../formatFireAt';
import {formatReminderOffset} from '../formatReminderOffset';
import {removeReminder} from '../reminderMutations';

interface ReminderRowProps {
  concertId: string;
  reminder: ConcertReminder;
}

/** The default reminder leads to its setting; an added one can be removed. */
export function ReminderRow({
  concertId,
  reminder: {offsetMinutes, fireAt, isDefault},
}: ReminderRowProps): ReactElement {
  const {t} = useTranslation('reminders');
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const offsetText = formatReminderOffset(offsetMinutes);
  const fireAtText = formatFireAt(fireAt, useFormatters());

  if (isDefault) {
    return (
      <ListRow
        icon="bell-outline"
        title={offsetText}
        subtitle={`${fireAtText} · ${t('default')}`}
        onPress={() => navigation.navigate('ReminderSettings')}
      />
    );
  }
  return (
    <ListRow
      icon="bell-outline"
      title={offsetText}
      subtitle={fireAtText}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          color="textSubtle"
          label={t('removeReminder', {offset: offsetText})}
          onPress={() =>
            runMutation((database, nowMs) =>
              removeReminder(database, {concertId, offsetMinutes}, nowMs),
            )
          }
        />
      }
    />
  );
}
