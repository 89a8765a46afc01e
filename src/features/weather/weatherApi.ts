import type {
  ForecastHour,
  ForecastRequest,
} from '@stublight/domain/weather/forecastSchemas';
import {api} from '../../store/api';

export const weatherApi = api.injectEndpoints({
  endpoints: builder => ({
    getForecast: builder.query<ForecastHour[], ForecastRequest>({
      query: query => ({path: '/weather', query}),
    }),
  }),
});
