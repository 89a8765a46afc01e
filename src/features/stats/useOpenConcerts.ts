import {useTranslation} from 'react-i18next';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {useAppNavigation} from '../../components/useAppNavigation';
import {buildStatsFilter} from './statsFilters';

/** Returns a function that opens Search on the counted concerts of `year` that also match `filter`. */
export function useOpenConcerts(
  year: number | null,
): (filter: ConcertFilter, label: string) => void {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  return (filter, label) =>
    navigation.navigate('Search', {
      filter: {...buildStatsFilter(year), ...filter},
      filterLabel: year === null ? label : t('labelInYear', {label, year}),
    });
}
