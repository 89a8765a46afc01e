import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useAppNavigation} from '../../../components/useAppNavigation';

export function StatsEmptyState(): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'empty'});
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="chart-box-outline"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        icon: 'plus',
        onPress: () => navigation.navigate('AddConcert'),
      }}
    />
  );
}
