import type {Database} from '@nozbe/watermelondb';
import {buildYearFilter} from '@stublight/domain/concerts/concertFilter';
import {toPartialDate} from '@stublight/domain/concerts/concertSchedule';
import {isSameConcert} from '@stublight/domain/sharing/sharedTicketInput';
import type {SharedTicket} from '@stublight/domain/sharing/sharingSchemas';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {selectConcerts} from '../../../database/queries/concertQueries';

/** Returns the id of the viewer's own entry for the concert of `ticket`, or null. */
export async function selectOwnConcertId(
  database: Database,
  ticket: SharedTicket,
  nowMs: number,
): Promise<string | null> {
  const filter = buildYearFilter(getLocalYear(ticket.date));
  const concerts = await selectConcerts(database, {filter}, nowMs);
  const matches = concerts.filter(concert => isSameConcert(ticket, concert));
  const sameDateMatch = matches.find(
    concert => toPartialDate(concert) === ticket.date,
  );
  return (sameDateMatch ?? matches[0])?.id ?? null;
}
