import {millisecondsInMinute} from 'date-fns/constants';
import type {Concert, ConcertStatus} from '../records/recordTypes';

export const DEFAULT_DURATION_MINUTES = 180;

/**
 * Derives the status at `nowMs`. The passing of time writes nothing, since such
 * a write could overwrite an edit from another device.
 */
export function getConcertStatus(
  {status, startAt}: Pick<Concert, 'status' | 'startAt'>,
  nowMs: number,
): ConcertStatus {
  if (status === 'cancelled') return 'cancelled';
  if (startAt > nowMs) return 'upcoming';
  return status === 'missed' ? 'missed' : 'attended';
}

export function getConcertEndAt({
  startAt,
  endAt,
  durationMinutes,
}: Pick<Concert, 'startAt' | 'endAt' | 'durationMinutes'>): number {
  return endAt ?? startAt + durationMinutes * millisecondsInMinute;
}
