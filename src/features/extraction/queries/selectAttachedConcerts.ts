import type {Database} from '@nozbe/watermelondb';
import sql, {join} from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {excludeDeleted, selectRows} from '../../../database/selectRows';
import type {PickedFile} from '../../../platform/PickedFile';
import {buildFileName} from '../../attachments/buildFileName';

function isStoredName(storedName: string, file: PickedFile): boolean {
  const extension = storedName.slice(storedName.lastIndexOf('.') + 1);
  return storedName === buildFileName(file.fileName, extension);
}

/** Returns, by URI, the concert that already has a ticket of each file's name and size. */
export async function selectAttachedConcerts(
  database: Database,
  files: PickedFile[],
  nowMs: number,
): Promise<Record<string, ResolvedConcert | undefined>> {
  if (files.length === 0) return {};
  const attachments = await selectRows<
    Pick<Attachment, 'concertId' | 'fileName' | 'bytes'>
  >(
    database,
    sql`select concertId, fileName, bytes from attachments
        where ${excludeDeleted('attachments')} and kind = 'ticket'
          and bytes in (${join(files.map(file => file.byteCount))})`,
  );
  const filter = {ids: attachments.map(({concertId}) => concertId)};
  const concerts = await selectConcerts(database, {filter}, nowMs);
  const findConcert = (file: PickedFile): ResolvedConcert | undefined =>
    concerts.find(({id}) =>
      attachments.some(
        ({concertId, fileName, bytes}) =>
          concertId === id &&
          bytes === file.byteCount &&
          isStoredName(fileName, file),
      ),
    );
  return Object.fromEntries(files.map(file => [file.uri, findConcert(file)]));
}
