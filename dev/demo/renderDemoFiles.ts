import {memoize, range} from 'es-toolkit';
import sharp from 'sharp';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {createRandomId} from '@stublight/domain/records/recordIds';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {drawStageScene} from '../drawStageScene';
import {renderPrintedImage} from '../renderPrintedImage';

/** Rendering is slow, so the photos share this many pictures. */
const SCENE_COUNT = 23;
const PHOTO_COUNTS = [8, 1, 2, 1, 3, 1, 4, 1, 1];
const RECENT_CONCERT_COUNT = 9;
const SCANNED_CONCERT_INDEXES = [5, 21, 60];

export interface DemoFile extends Pick<
  Attachment,
  'concertId' | 'kind' | 'fileName' | 'storageKey'
> {
  content: Buffer;
}

const renderScene = memoize((sceneIndex: number) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 100 100">${drawStageScene(`${sceneIndex} scene`)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
});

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

function renderPhotos(
  concert: ResolvedConcert,
  concertIndex: number,
): Promise<DemoFile>[] {
  const photoCount = PHOTO_COUNTS[concertIndex % PHOTO_COUNTS.length] ?? 1;
  return range(photoCount).map(async (photoIndex): Promise<DemoFile> => ({
    concertId: concert.id,
    kind: 'photo',
    fileName: `IMG_${1000 + 10 * concertIndex + photoIndex}.jpg`,
    storageKey: createRandomId(),
    content: await renderScene((concertIndex + 5 * photoIndex) % SCENE_COUNT),
  }));
}

/** Renders a few tickets, and photos of the recent concerts, the favourites and the festivals. `concerts` is newest first. */
export function renderDemoFiles(
  concerts: ResolvedConcert[],
): Promise<DemoFile[]> {
  const nextConcerts = concerts
    .filter(({status}) => status === 'upcoming')
    .slice(-1);
  const attendedConcerts = concerts.filter(({status}) => status === 'attended');
  const scannedConcerts = attendedConcerts.filter((_, index) =>
    SCANNED_CONCERT_INDEXES.includes(index),
  );
  const photographedConcerts = attendedConcerts.filter(
    ({favourite, festivalName}, index) =>
      index < RECENT_CONCERT_COUNT || favourite || festivalName !== null,
  );
  return Promise.all([
    ...[...nextConcerts, ...scannedConcerts].map(renderTicket),
    ...photographedConcerts.flatMap(renderPhotos),
  ]);
}
