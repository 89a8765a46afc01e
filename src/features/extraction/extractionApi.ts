import {ASSISTANT_TIMEOUT_MS} from '@stublight/domain/assistant/assistantTimeouts';
import type {
  DescriptionRequest,
  Extraction,
  ExtractionQuota,
} from '@stublight/domain/assistant/extractionSchemas';
import {api} from '../../store/api';

export const {useGetExtractionQuotaQuery, useReadDescriptionMutation} =
  api.injectEndpoints({
    endpoints: builder => ({
      getExtractionQuota: builder.query<ExtractionQuota, void>({
        query: () => ({path: '/assistant/quota'}),
        keepUnusedDataFor: 0,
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
