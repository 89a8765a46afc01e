import {MAX_DESCRIPTION_LENGTH} from '@stublight/domain/limits';
import type {Queryable} from '../../database/createPool';
import type {AssistantProvider, ExtractionContext} from '../AssistantProvider';
import {loadKnownNames} from './concerts/loadKnownNames';
import type {ParseContext} from './concerts/mentions';
import {parseDescription} from './descriptions/parseDescription';
import {addPlaceSynonyms} from './questions/addPlaceSynonyms';
import {parseQuestion} from './questions/parseQuestion';
import {parsePrintedText} from './scans/parsePrintedText';
import {recognizeLines} from './scans/recognizeLines';
import {tokenizeSentence} from './text/sentence';

/** NFKC expands a ligature to as many as 18 characters, and the parser's work grows with them. */
function limitExpansion(description: string): string {
  return description.normalize('NFKC').slice(0, 2 * MAX_DESCRIPTION_LENGTH);
}

/** Reads English text by rules and dictionaries, without a language model. */
export function createBuiltInProvider(database: Queryable): AssistantProvider {
  async function loadParseContext(
    text: string,
    {userId, today}: ExtractionContext,
  ): Promise<ParseContext> {
    const sentence = tokenizeSentence(text);
    return {
      sentence,
      today,
      knownNames: await loadKnownNames(database, userId, sentence),
    };
  }

  return {
    readDescription: async (text, context) =>
      parseDescription(await loadParseContext(limitExpansion(text), context)),

    readImage: async (jpeg, context) => {
      const lines = await recognizeLines(jpeg);
      const text = lines.map(line => line.text).join('\n');
      return parsePrintedText(lines, await loadParseContext(text, context));
    },

    readQuestion: async request => {
      const query = parseQuestion(request);
      if (query === null) return null;
      const names = await Promise.all(
        query.names.map(name => addPlaceSynonyms(database, name)),
      );
      return {...query, names};
    },
  };
}
