import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoConcertsState} from '../../../components/concerts/NoConcertsState';

export function StatsEmptyState(): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'empty'});
  return (
    <NoConcertsState
      icon="chart-box-outline"
      title={t('title')}
      message={t('message')}
    />
  );
}
