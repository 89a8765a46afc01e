import {compact} from 'es-toolkit';
import type {Formatters} from '../../i18n/createFormatters';
import {i18n} from '../../i18n/i18n';
import type {RankingKind} from '../../routes';
import type {StatsOverview} from './queries/selectStatsOverview';

interface Total {
  label: string;
  value: string;
  /** The ranking that lists what is counted. */
  kind?: RankingKind;
}

export function listTotals(
  {artistCount, venues, cities, totalHours}: StatsOverview,
  {formatNumber}: Formatters,
): Total[] {
  const buildTotal = (
    kind: 'artists' | 'venues' | 'cities',
    count: number,
  ): Total => ({
    kind,
    label: i18n.t(`stats:totals.${kind}`, {count}),
    value: formatNumber(count),
  });
  return compact([
    buildTotal('artists', artistCount),
    buildTotal('venues', venues.length),
    cities.length > 0 && buildTotal('cities', cities.length),
    {label: i18n.t('stats:totals.hours'), value: formatNumber(totalHours, 1)},
  ]);
}
