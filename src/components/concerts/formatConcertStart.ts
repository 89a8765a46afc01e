import {compact} from 'es-toolkit';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Formatters} from '../../i18n/createFormatters';
import {getForeignTimezoneLabel} from './getForeignTimezoneLabel';

/** Returns "Fri 15 Jan · 19:30 · Paris time", or as much of it as applies. */
export function formatConcertStart(
  concert: ResolvedConcert,
  {formatConcertDate, formatStartTime}: Formatters,
  dateStyle: 'upcoming' | 'full' = 'upcoming',
): string {
  return compact([
    formatConcertDate(concert, dateStyle),
    formatStartTime(concert),
    getForeignTimezoneLabel(concert),
  ]).join(' · ');
}
