import {pick} from 'es-toolkit';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {addLocalDays} from '@stublight/domain/time/localDates';
import type {ConcertDraft} from '../../routes';

/** Leaves out the price, so that one festival pass counts once. */
export function buildNextDayDraft(concert: ResolvedConcert): ConcertDraft {
  const sharedValues = pick(toConcertInput(concert), [
    'festivalName',
    'venue',
    'doorsTime',
    'startTime',
    'endTime',
    'companions',
  ]);
  return {values: {...sharedValues, date: addLocalDays(concert.localDate, 1)}};
}
