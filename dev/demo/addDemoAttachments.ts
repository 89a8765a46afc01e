import type {Database} from '@nozbe/watermelondb';
import sharp from 'sharp';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {createRandomId} from '@stublight/domain/records/recordIds';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {planCreation} from '../../src/database/mutations/recordChanges';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {selectHomeFeed} from '../../src/features/home/queries/selectHomeFeed';
import {drawStageScene} from '../drawStageScene';
import {renderPrintedImage} from '../renderPrintedImage';

const PHOTO_FILE_NAMES = ['opener.jpg', 'front-row.jpg', 'encore.jpg'];

export interface DemoFile extends Pick<
  Attachment,
  'concertId' | 'kind' | 'fileName' | 'storageKey'
> {
  content: Buffer;
}

async function renderTicket({
  id,
  headliner,
  venue,
  localDate,
}: ResolvedConcert): Promise<DemoFile> {
  const layout = [
    '1 DEMO TICKET',
    `6 ${headliner.name}`,
    `2 ${venue.name}`,
    `1 ${localDate}~ADMIT ONE`,
  ].join('\\');
  return {
    concertId: id,
    kind: 'ticket',
    fileName: 'ticket.jpg',
    storageKey: createRandomId(),
    content: await renderPrintedImage(layout),
  };
}

async function renderPhoto(
  concertId: string,
  fileName: string,
): Promise<DemoFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 100 100">${drawStageScene(fileName)}</svg>`;
  return {
    concertId,
    kind: 'photo',
    fileName,
    storageKey: createRandomId(),
    content: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
  };
}

/** Writes the records of a ticket for the next concert and photos of the latest, and returns the files to upload. */
export async function addDemoAttachments(
  database: Database,
  nowMs: number,
): Promise<DemoFile[]> {
  const {
    featured,
    recent: [latestConcert],
  } = await selectHomeFeed(database, nowMs);
  if (!featured || !latestConcert)
    throw new Error('database lacks an upcoming or a past concert');

  const files = await Promise.all([
    renderTicket(featured),
    ...PHOTO_FILE_NAMES.map(fileName =>
      renderPhoto(latestConcert.id, fileName),
    ),
  ]);
  await writeChanges(database, nowMs, () =>
    files.map(({content, ...fields}) =>
      planCreation('attachments', createRandomId(), {
        ...fields,
        mime: 'image/jpeg',
        bytes: content.length,
        uploadState: 'pending',
      }),
    ),
  );
  return files;
}
