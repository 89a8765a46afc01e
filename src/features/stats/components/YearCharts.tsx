import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildYearFilter} from '@stublight/domain/concerts/concertFilter';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {NewArtistCount} from '../../../database/queries/firstSeenQueries';
import type {PeriodCount} from '../../../database/queries/periodQueries';
import {formatShortYear} from '../../../i18n/formatShortYear';
import {getPeriodCount, listChartedYears} from '../periodCounts';
import {useOpenConcerts} from '../useOpenConcerts';
import {ChartCard} from './ChartCard';
import type {CountBar} from './CountChart';

function getYearNames(year: number): Pick<CountBar, 'name' | 'shortName'> {
  return {name: String(year), shortName: formatShortYear(year)};
}

export function YearChart({
  yearCounts,
}: {
  yearCounts: PeriodCount[];
}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const navigation = useAppNavigation();
  const openConcerts = useOpenConcerts(null);
  const bars = listChartedYears(yearCounts).map(year => ({
    ...getYearNames(year),
    count: getPeriodCount(yearCounts, year),
    onPress: () => openConcerts(buildYearFilter(year), String(year)),
  }));
  return (
    <ChartCard
      title={t('byYear')}
      bars={bars}
      onOpenList={() => navigation.navigate('Calendar')}
    />
  );
}

export function NewArtistChart({
  yearCounts,
  newArtistCounts,
}: {
  yearCounts: PeriodCount[];
  newArtistCounts: NewArtistCount[];
}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const navigation = useAppNavigation();
  const bars = listChartedYears(yearCounts).map(year => {
    const count =
      newArtistCounts.find(item => item.year === year)?.artistCount ?? 0;
    return {
      ...getYearNames(year),
      count,
      label: t('newArtistBar', {year, count}),
      onPress: () => navigation.navigate('Ranking', {kind: 'newArtists', year}),
    };
  });
  return (
    <ChartCard
      title={t('newArtists')}
      bars={bars}
      onOpenList={() => navigation.navigate('Calendar')}
    />
  );
}
