import {compact} from 'es-toolkit';
import {countDaysBetween} from '@stublight/domain/time/localDates';
import {i18n} from '../../i18n/i18n';
import {getActiveKeys} from '../filters/filterChips';
import type {DiaryView} from './diaryItems';
import type {DiaryYear} from './queries/selectDiaryYears';

const MIN_NOTABLE_GAP_DAY_COUNT = 365;

const t = i18n.getFixedT(null, 'diary');

interface SummaryContext {
  view: DiaryView;
  /** Newest first. */
  years: DiaryYear[];
  newArtistCount: number;
}

function countDaysUntilNextConcert(
  diaryYear: DiaryYear,
  years: DiaryYear[],
): number {
  const nextDate = years[years.indexOf(diaryYear) - 1]?.firstDate;
  return diaryYear.lastDate && nextDate
    ? countDaysBetween(diaryYear.lastDate, nextDate)
    : 0;
}

function formatListSummary(
  diaryYear: DiaryYear,
  {years, newArtistCount}: SummaryContext,
): string {
  const {attendedCount, upcomingCount, festivalCount} = diaryYear;
  const concerts = t('concertCount', {count: attendedCount});
  const dayCount = countDaysUntilNextConcert(diaryYear, years);
  if (dayCount >= MIN_NOTABLE_GAP_DAY_COUNT)
    return t('summary.gap', {concerts, dayCount});
  if (upcomingCount > 0)
    return compact([
      attendedCount > 0 && concerts,
      t('summary.upcoming', {count: upcomingCount}),
    ]).join(' · ');
  return compact([
    concerts,
    festivalCount > 0 && t('summary.festivals', {count: festivalCount}),
    newArtistCount > 0 && t('summary.newArtists', {count: newArtistCount}),
  ]).join(' · ');
}

/** Returns the line beside a year, such as "38 shows · 1 festival · 46 new artists". */
export function formatYearSummary(
  diaryYear: DiaryYear,
  context: SummaryContext,
): string {
  const {view, years} = context;
  const {entryCount, concertCount, attendedCount, photoCount, filter} =
    diaryYear;
  if (view === 'photos')
    return t('summary.photos', {
      photos: t('photoCount', {count: photoCount}),
      count: concertCount,
    });
  if (getActiveKeys(filter).length > 0)
    return t('concertCount', {count: concertCount});
  if (view === 'list') return formatListSummary(diaryYear, context);
  const isBiggestYear =
    years.length > 1 &&
    years.every(
      other => other === diaryYear || other.attendedCount < attendedCount,
    );
  return compact([
    t('summary.stubs', {count: entryCount}),
    isBiggestYear && t('summary.biggestYear'),
  ]).join(' · ');
}
