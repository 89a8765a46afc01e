import type {Database} from '@nozbe/watermelondb';
import {compact, keyBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {ConcertGroup} from '@stublight/domain/concerts/festivalEditions';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectConcerts} from '../../../database/queries/concertQueries';
import type {PageRange} from '../../../database/queries/pageQueries';
import {
  excludeDeleted,
  selectRecords,
  selectRows,
  toSqlList,
} from '../../../database/selectRows';
import type {DiaryYear} from './selectDiaryYears';

/** A range of one year's entries, counted from the newest. */
export type DiaryBlock = PageRange &
  Pick<DiaryYear, 'year' | 'filter' | 'festivalDayIds'>;

export interface DiaryEntry {
  concerts: ConcertGroup;
  photoCount: number;
  ticketImage: Attachment | undefined;
}

async function selectEntryConcertIds(
  database: Database,
  {year, filter, festivalDayIds, offset, limit}: DiaryBlock,
  nowMs: number,
): Promise<string[][]> {
  const rows = await selectRows<{id: string}>(
    database,
    sql`select id from concerts
        where localDate between ${`${year}-01-01`} and ${`${year}-12-31`}
          and id not in ${toSqlList(festivalDayIds.flatMap(ids => ids.slice(1)))}
          and ${buildConcertCondition(filter, nowMs)}
        order by localDate desc, startAt desc, id limit ${limit} offset ${offset}`,
  );
  return rows.map(
    ({id}) => festivalDayIds.find(([firstId]) => firstId === id) ?? [id],
  );
}

export async function selectDiaryEntries(
  database: Database,
  block: DiaryBlock,
  nowMs: number,
): Promise<DiaryEntry[]> {
  const entryConcertIds = await selectEntryConcertIds(database, block, nowMs);
  const ids = entryConcertIds.flat();
  const isInBlock = sql`concertId in ${toSqlList(ids)} and ${excludeDeleted('attachments')}`;
  const [concerts, photos, ticketImages] = await Promise.all([
    selectConcerts(database, {filter: {ids}}, nowMs),
    selectRows<{concertId: string}>(
      database,
      sql`select concertId from attachments where ${isInBlock} and kind = 'photo'`,
    ),
    selectRecords(
      database,
      'attachments',
      sql`${isInBlock} and kind = 'ticket' and mime like 'image/%' order by createdAt, id`,
    ),
  ]);
  const concertsById = keyBy(concerts, concert => concert.id);

  return entryConcertIds.flatMap(concertIds => {
    const [firstConcert, ...laterDays] = compact(
      concertIds.map(id => concertsById[id]),
    );
    // A deletion can commit between the selects.
    if (firstConcert === undefined) return [];
    const isInEntry = ({concertId}: {concertId: string}): boolean =>
      concertIds.includes(concertId);
    return {
      concerts: [firstConcert, ...laterDays],
      photoCount: photos.filter(isInEntry).length,
      ticketImage: ticketImages.find(isInEntry),
    };
  });
}
