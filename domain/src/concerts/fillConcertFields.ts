import {pick, uniqBy} from 'es-toolkit';
import {MAX_COMPANION_COUNT, MAX_NOTES_LENGTH} from '../limits';
import {createNotesVersion} from '../records/notesVersions';
import type {Concert, RecordFields} from '../records/recordTypes';
import {normalizeText} from '../text/normalizeText';
import {combineNotes} from './combineNotes';
import {toScheduleInput} from './concertSchedule';

type ConcertEdit = Partial<RecordFields<'concerts'>>;

const NULLABLE_FIELDS = [
  'tourName',
  'festivalName',
  'seat',
  'doorsTime',
  'coverAttachmentId',
  'playlistId',
] as const;

function fillNotes(kept: Concert, other: Concert): ConcertEdit {
  const notes = combineNotes(kept.notes, other.notes);
  const conflicts = (other.notesVersions ?? []).filter(
    ({text}) => text !== null && text !== other.notes,
  );
  // Text that does not fit waits on the concert's page as a conflict.
  if (notes.length > MAX_NOTES_LENGTH)
    return {
      notesVersions: [
        ...conflicts,
        createNotesVersion(other.notes, other.updatedAt),
      ],
    };
  return conflicts.length === 0 ? {notes} : {notes, notesVersions: conflicts};
}

function fillTimes(kept: Concert, other: Concert): ConcertEdit {
  const keptSchedule = toScheduleInput(kept);
  const otherSchedule = toScheduleInput(other);
  const isMoreComplete =
    otherSchedule.date.startsWith(keptSchedule.date) &&
    keptSchedule.endTime === null &&
    (keptSchedule.startTime === null
      ? other.datePrecision !== kept.datePrecision
      : keptSchedule.startTime === otherSchedule.startTime &&
        otherSchedule.endTime !== null);
  return isMoreComplete
    ? pick(other, [
        'startAt',
        'endAt',
        'timezone',
        'localDate',
        'datePrecision',
      ])
    : {};
}

/** Returns the edit that gives `kept` what it lacks and its duplicate `other` has, with the notes and companions of both. */
export function fillConcertFields(kept: Concert, other: Concert): ConcertEdit {
  return {
    ...pick(
      other,
      NULLABLE_FIELDS.filter(field => kept[field] === null),
    ),
    ...pick(kept.priceMinorUnits === null ? other : kept, [
      'priceMinorUnits',
      'currency',
    ]),
    ...fillTimes(kept, other),
    ...fillNotes(kept, other),
    rating: kept.rating || other.rating,
    favourite: kept.favourite || other.favourite,
    companions: uniqBy(
      [...kept.companions, ...other.companions],
      normalizeText,
    ).slice(0, MAX_COMPANION_COUNT),
  };
}
