import {ASSISTANT_TIMEOUT_MS} from '@stublight/domain/assistant/assistantTimeouts';
import type {
  QuestionRequest,
  QuestionResponse,
} from '@stublight/domain/assistant/historyQuery';
import {api} from '../../store/api';

export const {useReadQuestionMutation} = api.injectEndpoints({
  endpoints: builder => ({
    readQuestion: builder.mutation<QuestionResponse, QuestionRequest>({
      query: body => ({
        path: '/assistant/questions',
        method: 'POST',
        body,
        timeoutMs: ASSISTANT_TIMEOUT_MS,
      }),
    }),
  }),
});
