import {skipToken} from '@reduxjs/toolkit/query';
import {millisecondsInMinute} from 'date-fns/constants';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {getCoordinates} from '@stublight/domain/places/venueLocation';
import type {ForecastHour} from '@stublight/domain/weather/forecastSchemas';
import {getForecastWindow} from '@stublight/domain/weather/forecastWindow';
import {useCapabilities} from '../../store/capabilitiesApi';
import {useIsOnline} from '../../store/hooks';
import {weatherApi} from './weatherApi';

const REFRESH_INTERVAL_MS = 30 * millisecondsInMinute;

interface ConcertForecast {
  hours: ForecastHour[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
}

/** Sends no request while offline, for a venue without a location, or to a server without weather. */
export function useConcertForecast(concert: ResolvedConcert): ConcertForecast {
  const isOnline = useIsOnline();
  const hasWeather = useCapabilities()?.weather !== false;
  const coordinates = getCoordinates(concert.venue);
  const {
    currentData: hours,
    error,
    isFetching,
    refetch,
  } = weatherApi.useGetForecastQuery(
    isOnline && hasWeather && coordinates
      ? {...coordinates, ...getForecastWindow(concert)}
      : skipToken,
    {pollingInterval: REFRESH_INTERVAL_MS},
  );
  return {hours, error, isFetching, refetch};
}
