import {MAX_DESCRIPTION_LENGTH} from '@stublight/domain/limits';
import type {Queryable} from '../../database/createPool';
import type {AssistantProvider} from '../AssistantProvider';
import {layOutEmail} from '../tickets/layOutEmail';
import {runReaderTask} from '../tickets/runReaderTask';
import {loadKnownNames} from './concerts/loadKnownNames';
import {loadNameLists} from './concerts/loadNameLists';
import {parseDescription} from './descriptions/parseDescription';
import {
  isEmail,
  removeLinks,
  restoreLineBreaks,
} from './descriptions/pastedText';
import {readPrintedText} from './printedText/readPrintedText';
import {parseQuestion} from './questions/parseQuestion';
import {recognizeName} from './questions/recognizeName';
import {tokenizeSentence} from './text/sentence';

/** NFKC expands a ligature to as many as 18 characters, and the parser's work grows with them. */
function limitExpansion(description: string): string {
  return description.normalize('NFKC').slice(0, 2 * MAX_DESCRIPTION_LENGTH);
}

/** Reads English text by rules and dictionaries, without a language model. */
export function createBuiltInProvider(database: Queryable): AssistantProvider {
  return {
    readDescription: async (text, context) => {
      const {userId, today, locale} = context;
      if (isEmail(text)) {
        const boxes = layOutEmail(restoreLineBreaks(text));
        return readPrintedText(database, boxes, context);
      }
      const sentence = tokenizeSentence(limitExpansion(removeLinks(text)));
      const nameLists = await loadNameLists(database, userId);
      const knownNames = await loadKnownNames(database, nameLists, sentence);
      return parseDescription({sentence, knownNames, today, locale});
    },

    readImage: async (jpeg, context) => {
      const boxes = await runReaderTask('recognizeImage', jpeg, context.signal);
      return {
        ...(await readPrintedText(database, boxes, context)),
        printedText: boxes.map(({text}) => text).join('\n'),
      };
    },

    readBooking: (boxes, context) => readPrintedText(database, boxes, context),

    readQuestion: async request => {
      const query = parseQuestion(request);
      if (query === null) return null;
      const names = await Promise.all(
        query.names.map(name => recognizeName(database, name)),
      );
      return {...query, names};
    },
  };
}
