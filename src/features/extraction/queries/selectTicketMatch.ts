import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {TicketExtraction} from '@stublight/domain/assistant/extractionSchemas';
import {
  listTicketKeys,
  matchTicket,
  MIN_SEARCHED_KEY_LENGTH,
  type TicketMatch,
} from '@stublight/domain/assistant/matchTicket';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {excludeDeleted, selectRows} from '../../../database/selectRows';

/** Matches a ticket against the concerts on its day of the year, and those of the artists that it names. */
export async function selectTicketMatch(
  database: Database,
  ticket: TicketExtraction,
  nowMs: number,
): Promise<TicketMatch | undefined> {
  const keys = ` ${listTicketKeys(ticket).join(' ')} `;
  const monthDay = ticket.values.date?.slice('YYYY-'.length) ?? '';
  const rows = await selectRows<{id: string}>(
    database,
    sql`select id from concerts where ${excludeDeleted('concerts')} and substr(localDate, 6) = ${monthDay}
        union select concertId from ${LINEUP_SQL} where storedArtistId in (
          select id from artists where instr(${keys},
            case when length(nameKey) < ${MIN_SEARCHED_KEY_LENGTH} then ' ' || nameKey || ' ' else nameKey end)
        )`,
  );
  const filter = {ids: rows.map(({id}) => id)};
  return matchTicket(ticket, await selectConcerts(database, {filter}, nowMs));
}
