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

    readImage: (jpeg, {today}) =>
      requestCompletion(config, {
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
