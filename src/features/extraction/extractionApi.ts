import {ASSISTANT_TIMEOUT_MS} from '@stublight/domain/assistant/assistantTimeouts';
import type {
  BookingTextRequest,
  DescriptionRequest,
  Extraction,
  ExtractionQuota,
} from '@stublight/domain/assistant/extractionSchemas';
import {api} from '../../store/api';

export const {
  useGetExtractionQuotaQuery,
  useReadDescriptionMutation,
  useReadBookingTextMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    getExtractionQuota: builder.query<ExtractionQuota, void>({
      query: () => ({path: '/assistant/quota'}),
      keepUnusedDataFor: 0,
    }),
    readBookingText: builder.mutation<Extraction, BookingTextRequest>({
      query: body => ({
        path: '/assistant/bookings',
        method: 'POST',
        body,
        timeoutMs: ASSISTANT_TIMEOUT_MS,
      }),
    }),
    readDescription: builder.mutation<Extraction, DescriptionRequest>({
      query: body => ({
        path: '/assistant/descriptions',
        method: 'POST',
        body,
        timeoutMs: ASSISTANT_TIMEOUT_MS,
      }),
    }),
  }),
});
