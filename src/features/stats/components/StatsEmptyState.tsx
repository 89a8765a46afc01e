import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoConcertsState} from '../../../components/concerts/NoConcertsState';
import {FirstSyncGuard} from '../../../sync/FirstSyncGuard';
import {StatsSkeleton} from './StatsSkeleton';

export function StatsEmptyState(): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'empty'});
  return (
    <FirstSyncGuard skeleton={<StatsSkeleton />}>
      <NoConcertsState
        icon="chart-box-outline"
        title={t('title')}
        message={t('message')}
      />
    </FirstSyncGuard>
  );
}
