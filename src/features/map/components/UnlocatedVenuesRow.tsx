import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../../components/lists/RowCard';
import {useAppNavigation} from '../../../components/useAppNavigation';

export function UnlocatedVenuesRow({count}: {count: number}): ReactElement {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  return (
    <RowCard
      icon="map-marker-question-outline"
      tone="warning"
      title={t('unlocatedCount', {count})}
      onPress={() => navigation.navigate('UnlocatedVenues')}
    />
  );
}
