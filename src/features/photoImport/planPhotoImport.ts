import {
  countBy,
  groupBy,
  orderBy,
  partition,
  sortBy,
  uniq,
  uniqBy,
} from 'es-toolkit';
import {
  findPhotoConcerts,
  getCaptureNight,
  getConcertHours,
  suggestVenuePin,
  type ConcertHours,
} from '@stublight/domain/attachments/photoMatching';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import type {Coordinates} from '@stublight/domain/places/coordinates';
import type {PickedPhoto} from '../attachments/readPhoto';
import type {PhotoTargets} from './queries/selectPhotoTargets';

export type DatedPhoto = PickedPhoto & {captureTime: string};

export interface PhotoChoices {
  excludedUris: string[];
  /** Replaces the closest concert on a night that has several. */
  concertIdsByUri: Record<string, string>;
  /** The concerts whose suggested pin is accepted. */
  pinnedConcertIds: string[];
}

export const DEFAULT_CHOICES: PhotoChoices = {
  excludedUris: [],
  concertIdsByUri: {},
  pinnedConcertIds: [],
};

export interface PhotoMatch {
  concert: ResolvedConcert;
  /** The other concerts of the same night. */
  otherConcerts: ResolvedConcert[];
  /** In capture order, the excluded ones too. */
  photos: DatedPhoto[];
  photosToAdd: DatedPhoto[];
  photosOverLimit: DatedPhoto[];
  pin: Coordinates | null;
}

export interface UnmatchedNight {
  night: string;
  photos: DatedPhoto[];
}

export interface PhotoImportPlan {
  /** Newest first. */
  matches: PhotoMatch[];
  /** The night with the most photos is first. */
  unmatchedNights: UnmatchedNight[];
  undatedCount: number;
  duplicateCount: number;
}

function isDated(photo: PickedPhoto): photo is DatedPhoto {
  return photo.captureTime !== null;
}

export function listCaptureNights(photos: PickedPhoto[]): string[] {
  return uniq(
    photos.filter(isDated).map(photo => getCaptureNight(photo.captureTime)),
  );
}

/** The size tells the photos of a burst apart. An attachment without a source is known by its name and concert, since cameras reuse names. */
function removeDuplicates(
  photos: DatedPhoto[],
  attachments: PhotoTargets['attachments'],
  concertHours: ConcertHours[],
): DatedPhoto[] {
  const getSourceKey = ({captureTime, byteCount}: DatedPhoto): string =>
    `${captureTime} ${byteCount}`;
  const storedKeys = new Set(
    attachments.map(({captureTime, sourceBytes, concertId, fileName}) =>
      sourceBytes === null
        ? `${concertId} ${fileName}`
        : `${captureTime} ${sourceBytes}`,
    ),
  );
  const isStored = (photo: DatedPhoto): boolean =>
    storedKeys.has(getSourceKey(photo)) ||
    findPhotoConcerts(photo.captureTime, concertHours).some(({id}) =>
      storedKeys.has(`${id} ${photo.fileName}`),
    );
  return uniqBy(photos, getSourceKey).filter(photo => !isStored(photo));
}

export function planPhotoImport(
  pickedPhotos: PickedPhoto[],
  {concerts, attachments}: PhotoTargets,
  choices: PhotoChoices,
): PhotoImportPlan {
  const datedPhotos = sortBy(pickedPhotos.filter(isDated), ['captureTime']);
  const concertHours = concerts.map(getConcertHours);
  const newPhotos = removeDuplicates(datedPhotos, attachments, concertHours);
  const excludedUris = new Set(choices.excludedUris);
  const isIncluded = ({uri}: DatedPhoto): boolean => !excludedUris.has(uri);
  const attachmentCounts = countBy(
    attachments,
    attachment => attachment.concertId,
  );

  const assignments = newPhotos.map(photo => {
    const candidates = findPhotoConcerts(photo.captureTime, concertHours);
    const concert =
      candidates.find(({id}) => id === choices.concertIdsByUri[photo.uri]) ??
      candidates[0];
    return {photo, candidates, concertId: concert?.id ?? ''};
  });
  const [matched, unmatched] = partition(
    assignments,
    ({candidates}) => candidates.length > 0,
  );
  const assignmentsByConcertId = groupBy(
    matched,
    assignment => assignment.concertId,
  );
  const photosByNight = groupBy(
    unmatched.map(({photo}) => photo).filter(isIncluded),
    photo => getCaptureNight(photo.captureTime),
  );

  function buildMatch(concert: ResolvedConcert): PhotoMatch {
    const ownAssignments = assignmentsByConcertId[concert.id] ?? [];
    const photos = ownAssignments.map(({photo}) => photo);
    const includedPhotos = photos.filter(isIncluded);
    const freeCount = Math.max(
      0,
      MAX_ATTACHMENTS_PER_CONCERT - (attachmentCounts[concert.id] ?? 0),
    );
    return {
      concert,
      otherConcerts: uniq(
        ownAssignments.flatMap(({candidates}) => candidates),
      ).filter(other => other !== concert),
      photos,
      photosToAdd: includedPhotos.slice(0, freeCount),
      photosOverLimit: includedPhotos.slice(freeCount),
      pin: suggestVenuePin(concert, includedPhotos),
    };
  }

  return {
    matches: concerts
      .filter(({id}) => id in assignmentsByConcertId)
      .map(buildMatch)
      .reverse(),
    unmatchedNights: orderBy(
      Object.entries(photosByNight).map(([night, photos]) => ({night, photos})),
      [({photos}) => photos.length, 'night'],
      ['desc', 'desc'],
    ),
    undatedCount: pickedPhotos.length - datedPhotos.length,
    duplicateCount: datedPhotos.length - newPhotos.length,
  };
}
