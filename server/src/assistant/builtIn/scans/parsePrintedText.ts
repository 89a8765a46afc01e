import {difference} from 'es-toolkit';
import type {ConcertFacts} from '../../AssistantProvider';
import {claimDetails} from '../concerts/claimDetails';
import {claimKnownNames} from '../concerts/claimKnownNames';
import {
  buildConcertFacts,
  formatName,
  type Mention,
  type ParseContext,
} from '../concerts/mentions';
import {isFestival} from '../concerts/placeMentions';
import {CALENDAR_DAY_RULES} from '../dates/dayRules';
import {CALENDAR_PERIOD_RULES} from '../dates/periodRules';
import {FUNCTION_WORDS} from '../text/words';
import {
  findPrintedLines,
  isLegible,
  isTourName,
  type PrintedLine,
} from './printedLines';
import {readPrintedLineup} from './readPrintedLineup';
import {readPrintedPlace} from './readPrintedPlace';
import type {RecognizedLine} from './recognizeLines';

const PRINTED_DATE_RULES = [...CALENDAR_DAY_RULES, ...CALENDAR_PERIOD_RULES];
const GRAMMAR_WORDS = new Set(FUNCTION_WORDS);

/** `context.sentence` holds the text of `recognizedLines`, one on each line. */
export function parsePrintedText(
  recognizedLines: RecognizedLine[],
  context: ParseContext,
): ConcertFacts {
  const {sentence, knownNames, today} = context;
  claimKnownNames(context, GRAMMAR_WORDS);
  const details = claimDetails(sentence, {
    today,
    tense: 'none',
    country: knownNames.likelyCountry,
    dateRules: PRINTED_DATE_RULES,
  });

  const lines = findPrintedLines(sentence, recognizedLines);
  const tourLines = lines.filter(({tokens}) => isTourName(tokens));
  const festivalLines = lines.filter(({tokens}) => isFestival(tokens, context));
  const nameLines = difference(lines, [...tourLines, ...festivalLines]);
  const {mentions: placeMentions, placeLines} = readPrintedPlace(
    nameLines,
    context,
  );
  const toMention = (role: Mention['role'], line: PrintedLine): Mention => ({
    role,
    name: formatName(sentence, line.tokens),
    isUncertain: !isLegible(line),
  });

  return buildConcertFacts(
    [
      ...readPrintedLineup(
        difference(nameLines, placeLines),
        festivalLines.length > 0,
        context,
      ),
      ...placeMentions,
      ...tourLines
        .filter(({tokens}) => tokens.length > 1)
        .map(line => toMention('tour', line)),
      ...festivalLines.map(line => toMention('festival', line)),
    ],
    // The stars on a poster are a critic's.
    {...details, rating: null},
  );
}
