import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {getConcertEndAt} from '../concerts/concertStatus';
import type {Concert} from '../records/recordTypes';
import {MAX_FORECAST_HOUR_COUNT, type ForecastHour} from './forecastSchemas';

const FORECAST_RANGE_MS = 10 * millisecondsInDay;
const LEAD_TIME_MS = 2 * millisecondsInHour;

/** `status` is the derived status. */
export function isInForecastRange(
  {status, startAt}: Pick<Concert, 'status' | 'startAt'>,
  nowMs: number,
): boolean {
  return status === 'upcoming' && startAt - nowMs <= FORECAST_RANGE_MS;
}

export function getForecastWindow(
  concert: Pick<Concert, 'startAt' | 'endAt' | 'durationMinutes'>,
): {startAt: number; endAt: number} {
  const startAt = concert.startAt - LEAD_TIME_MS;
  return {
    startAt,
    endAt: Math.min(
      getConcertEndAt(concert),
      startAt + MAX_FORECAST_HOUR_COUNT * millisecondsInHour,
    ),
  };
}

export function findForecastHour(
  hours: ForecastHour[],
  epochMs: number,
): ForecastHour | undefined {
  return hours.find(
    ({startAt}) => startAt <= epochMs && epochMs < startAt + millisecondsInHour,
  );
}
