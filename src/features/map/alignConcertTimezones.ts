import type {Database} from '@nozbe/watermelondb';
import {chunk} from 'es-toolkit';
import {changeScheduleTimezone} from '@stublight/domain/concerts/concertSchedule';
import {planAutomaticEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectMisalignedConcerts} from './queries/locationQueries';

/** Keeps each write short, so that the user's own edits get in between. */
const CONCERTS_PER_WRITE = 250;

/** Moves each concert to the timezone of its canonical venue, keeping its date and wall-clock times. */
export async function alignConcertTimezones(
  database: Database,
  nowMs: number,
): Promise<void> {
  const concertIds = (await selectMisalignedConcerts(database)).map(
    concert => concert.id,
  );
  for (const ids of chunk(concertIds, CONCERTS_PER_WRITE)) {
    await writeChanges(database, nowMs, async () => {
      const concerts = await selectMisalignedConcerts(database, ids);
      return concerts.map(concert =>
        planAutomaticEdit(
          'concerts',
          concert.id,
          changeScheduleTimezone(concert, concert.venueTimezone),
        ),
      );
    });
  }
}
