import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {selectSuggestions} from './queries/selectSuggestions';

/** Leads to Tidy up if it has suggestions. */
export function CleanupOffer(): ReactElement | null {
  const {t} = useTranslation('cleanup');
  const navigation = useAppNavigation();
  const count = useDatabaseQuery(selectSuggestions)?.length ?? 0;
  if (count === 0) return null;
  return (
    <ListCard tone="accent">
      <ListRow
        icon="broom"
        title={t('title')}
        subtitle={t('offer', {count})}
        onPress={() => navigation.navigate('Cleanup')}
      />
    </ListCard>
  );
}
