import {compact, union} from 'es-toolkit';
import {questionResponseSchema} from '@stublight/domain/assistant/historyQuery';
import {isAnswerable} from '@stublight/domain/assistant/isAnswerable';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {AssistantConfig} from '../assistantConfig';
import {
  concertFactsSchema,
  descriptionFactsSchema,
  type AssistantProvider,
  type DescriptionFacts,
} from '../AssistantProvider';
import {
  buildDescriptionPrompt,
  buildExtractionPrompt,
  buildQuestionPrompt,
} from './prompts';
import {requestCompletion} from './requestCompletion';

const CONCERT_REPLY = {schemaName: 'concert', replySchema: concertFactsSchema};

/** Highlights each name that the model gave and `text` does not hold. */
function highlightUnstatedNames(
  facts: DescriptionFacts,
  text: string,
): DescriptionFacts {
  const textKey = toNameKey(text);
  const isUnstated = (name: string | null): boolean =>
    name !== null && !textKey.includes(toNameKey(name));
  const fields = compact([
    facts.artists.some(isUnstated) && 'lineup',
    [facts.venue, facts.city].some(isUnstated) && 'venue',
    isUnstated(facts.tourName) && 'tourName',
    isUnstated(facts.festivalName) && 'festivalName',
  ] as const);
  return {...facts, uncertainFields: union(facts.uncertainFields, fields)};
}

export function createModelProvider(
  config: AssistantConfig,
): AssistantProvider {
  return {
    readDescription: async (text, {today, locale, signal}) => {
      const facts = await requestCompletion(config, {
        schemaName: 'concert',
        replySchema: descriptionFactsSchema,
        signal,
        systemPrompt: buildDescriptionPrompt(today, locale),
        userContent: text,
      });
      return highlightUnstatedNames(facts, text);
    },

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

    readQuestion: async ({
      today,
      locale,
      question,
      diaryNames,
      previousQuestions,
    }) => {
      const {query} = await requestCompletion(config, {
        schemaName: 'history_query',
        replySchema: questionResponseSchema,
        systemPrompt: buildQuestionPrompt(today, locale),
        userContent: JSON.stringify({question, diaryNames, previousQuestions}),
      });
      return query && isAnswerable(query) ? query : null;
    },
  };
}
