import {compact, isEqual, omit, pick} from 'es-toolkit';
import {
  buildYearFilter,
  type ConcertFilter,
} from '@stublight/domain/concerts/concertFilter';
import {MAX_RATING} from '@stublight/domain/limits';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import type {Formatters} from '../../i18n/createFormatters';
import {i18n} from '../../i18n/i18n';
import {
  getMonthReferenceDate,
  getWeekdayReferenceDate,
  REFERENCE_YEAR,
} from '../../i18n/referenceDates';

type Filter = Required<ConcertFilter>;
type FilterKey = keyof Filter;

/** A filter that another screen has named as a whole. */
export interface FilterPreset {
  label: string;
  filter: ConcertFilter;
}

interface FilterChip {
  label: string;
  /** The conditions that go when the chip is removed. */
  keys: FilterKey[];
}

interface LabelContext extends Pick<Formatters, 'formatDate'> {
  /** The names of the filter's artists and venues. */
  namesById: Record<string, string>;
}

const t = i18n.getFixedT(null, 'search', 'chip');

function formatNames(ids: string[], {namesById}: LabelContext): string {
  return ids.map(id => namesById[id] ?? '…').join(', ');
}

export function formatMinRating(count: number): string {
  return count === MAX_RATING
    ? i18n.t('stars', {count})
    : t('minRating', {count});
}

const LABEL_FORMATTERS: {
  [Key in FilterKey]: (value: Filter[Key], context: LabelContext) => string;
} = {
  ids: ids => t('ids', {count: ids.length}),
  artistIds: formatNames,
  seenArtistIds: (ids, context) =>
    t('seenArtists', {names: formatNames(ids, context)}),
  venueIds: formatNames,
  city: city => city,
  country: country => country,
  fromDate: (date, {formatDate}) =>
    t('fromDate', {date: formatDate(date, 'medium')}),
  toDate: (date, {formatDate}) =>
    t('toDate', {date: formatDate(date, 'medium')}),
  month: (month, {formatDate}) =>
    formatDate(getMonthReferenceDate(month), 'month'),
  weekday: (weekday, {formatDate}) =>
    formatDate(getWeekdayReferenceDate(weekday), 'weekday'),
  monthDay: (monthDay, {formatDate}) =>
    t('monthDay', {
      day: Number(monthDay.slice(3)),
      month: formatDate(`${REFERENCE_YEAR}-${monthDay}`, 'month'),
    }),
  maxStartAt: (startAt, {formatDate}) =>
    t('toDate', {date: formatDate(getDeviceLocalDate(startAt), 'medium')}),
  statuses: statuses =>
    statuses.map(status => i18n.t(`status.${status}`)).join(', '),
  favourite: favourite => (favourite ? t('favourites') : t('notFavourites')),
  minRating: formatMinRating,
  maxRating: count => t('maxRating', {count}),
  songTitle: text => t('quoted', {text}),
  companion: name => t('companion', {name}),
  festivalName: name => name,
  tourName: name => name,
  hasPhotos: hasPhotos => (hasPhotos ? t('hasPhotos') : t('noPhotos')),
  currency: currency => currency,
  importJobId: () => t('imported'),
  isDeleted: isDeleted => (isDeleted ? t('deleted') : t('notDeleted')),
};

export function getActiveKeys(filter: ConcertFilter): FilterKey[] {
  return (Object.keys(LABEL_FORMATTERS) as FilterKey[]).filter(
    key => filter[key] !== undefined,
  );
}

/** True if `part` has conditions, and `filter` has them all with the same values. */
export function includesFilter(
  filter: ConcertFilter,
  part: ConcertFilter,
): boolean {
  const keys = getActiveKeys(part);
  return keys.length > 0 && isEqual(pick(filter, keys), pick(part, keys));
}

function formatLabel<Key extends FilterKey>(
  key: Key,
  filter: ConcertFilter,
  context: LabelContext,
): string {
  return LABEL_FORMATTERS[key](filter[key] as Filter[Key], context);
}

/** Gives each condition a chip. The conditions of an unchanged `preset`, or of a whole year, share one. */
export function buildFilterChips(
  filter: ConcertFilter,
  preset: FilterPreset | undefined,
  context: LabelContext,
): FilterChip[] {
  const year = filter.fromDate && getLocalYear(filter.fromDate);
  const presets = compact([
    preset,
    year && {label: String(year), filter: buildYearFilter(year)},
  ]);

  const presetChips: FilterChip[] = [];
  let remainingFilter = filter;
  for (const {label, filter: presetFilter} of presets) {
    if (!includesFilter(remainingFilter, presetFilter)) continue;
    const keys = getActiveKeys(presetFilter);
    presetChips.push({label, keys});
    remainingFilter = omit(remainingFilter, keys);
  }
  return [
    ...presetChips,
    ...getActiveKeys(remainingFilter).map(key => ({
      label: formatLabel(key, filter, context),
      keys: [key],
    })),
  ];
}
