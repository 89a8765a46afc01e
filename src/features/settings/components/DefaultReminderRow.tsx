import {minutesInHour} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {formatReminderOffset} from '../../reminders/formatReminderOffset';
import {selectReminderSettings} from '../../reminders/queries/reminderQueries';

export function DefaultReminderRow(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'reminders'});
  const navigation = useAppNavigation();
  const settings = useDatabaseQuery(selectReminderSettings, []);

  function describeDefault(hours: number | null): string {
    if (hours === null) return t('off');
    return t('on', {offset: formatReminderOffset(hours * minutesInHour)});
  }

  return (
    <ListRow
      icon="bell-outline"
      title={t('title')}
      subtitle={settings && describeDefault(settings.defaultHours)}
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
