import {useTranslation} from 'react-i18next';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {useAppNavigation} from '../../components/useAppNavigation';
import type {Stats} from './queries/selectStats';

/** Returns a function that opens Search on the counted concerts that also match `filter`. */
export function useOpenConcerts({
  year,
  filter: statsFilter,
}: Stats): (filter: ConcertFilter, label: string) => void {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  return (filter, label) =>
    navigation.navigate('Search', {
      filter: {...statsFilter, ...filter},
      filterLabel: year === null ? label : t('labelInYear', {label, year}),
    });
}
