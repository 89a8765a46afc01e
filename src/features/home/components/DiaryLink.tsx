import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TicketFanRow} from '../../../components/lists/TicketFanRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {selectDiarySummary} from '../queries/selectDiarySummary';

export function DiaryLink(): ReactElement {
  const {t} = useTranslation(['home', 'diary']);
  const navigation = useAppNavigation();
  const summary = useTimeDependentQuery(selectDiarySummary);
  return (
    <TicketFanRow
      title={t('diary:title')}
      subtitle={t('diarySummary', {
        count: summary?.attendedCount ?? 0,
        year: summary?.firstYear,
      })}
      onPress={() => navigation.navigate('Diary')}
    />
  );
}
