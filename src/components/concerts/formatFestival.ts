import {compact} from 'es-toolkit';
import {
  hasKnownDay,
  type ConcertDate,
} from '@stublight/domain/concerts/concertSchedule';
import type {
  ConcertGroup,
  FestivalSummary,
} from '@stublight/domain/concerts/festivalEditions';
import type {Formatters} from '../../i18n/createFormatters';
import {i18n} from '../../i18n/i18n';

/** Returns "18–20 Jun" or "30 Jun – 2 Jul", in the locale's order. */
export function formatFestivalDates(
  firstDate: ConcertDate,
  lastDate: ConcertDate,
  {formatDate, formatConcertDate}: Formatters,
): string {
  if (!hasKnownDay(firstDate)) return formatConcertDate(firstDate);
  const [first, last] = [firstDate.localDate, lastDate.localDate];
  const firstText = formatDate(first, 'dayMonth');
  if (first === last) return firstText;
  if (first.slice(0, 7) !== last.slice(0, 7))
    return `${firstText} – ${formatDate(last, 'dayMonth')}`;
  return firstText.replace(
    String(Number(first.slice(8))),
    `$&–${Number(last.slice(8))}`,
  );
}

export function formatGroupDates(
  concerts: ConcertGroup,
  formatters: Formatters,
): string {
  return formatFestivalDates(
    concerts[0],
    concerts.at(-1) ?? concerts[0],
    formatters,
  );
}

/** Returns "3 days · 24 acts", or only the days if no lineup is known. */
export function formatFestivalSize({
  dayCount,
  seenArtists,
}: FestivalSummary): string {
  const t = i18n.getFixedT(null, 'festivals');
  return compact([
    t('dayCount', {count: dayCount}),
    seenArtists.length > 0 && t('artistCount', {count: seenArtists.length}),
  ]).join(' · ');
}
