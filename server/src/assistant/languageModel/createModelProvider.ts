import {questionResponseSchema} from '@stublight/domain/assistant/historyQuery';
import type {AssistantConfig} from '../assistantConfig';
import {concertFactsSchema, type AssistantProvider} from '../AssistantProvider';
import {buildExtractionPrompt, buildQuestionPrompt} from './prompts';
import {requestCompletion} from './requestCompletion';

const CONCERT_REPLY = {schemaName: 'concert', replySchema: concertFactsSchema};

export function createModelProvider(
  config: AssistantConfig,
): AssistantProvider {
  return {
    readDescription: (text, {today}) =>
      requestCompletion(config, {
        ...CONCERT_REPLY,
        systemPrompt: buildExtractionPrompt(today),
        userContent: text,
      }),

    readBooking: (boxes, {today, signal}) =>
      requestCompletion(config, {
        ...CONCERT_REPLY,
        signal,
        systemPrompt: buildExtractionPrompt(today),
        userContent: boxes.map(({text}) => text).join('\n'),
      }),

    readImage: (jpeg, {today, signal}) =>
      requestCompletion(config, {
        signal,
        ...CONCERT_REPLY,
        systemPrompt: buildExtractionPrompt(today),
        userContent: [
          {
            type: 'image_url',
            image_url: {
              url: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
            },
          },
        ],
      }),

    readQuestion: async ({today, ...message}) => {
      const {query} = await requestCompletion(config, {
        schemaName: 'history_query',
        replySchema: questionResponseSchema,
        systemPrompt: buildQuestionPrompt(today),
        userContent: JSON.stringify(message),
      });
      return query;
    },
  };
}
