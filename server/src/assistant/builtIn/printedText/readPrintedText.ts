import {closest, distance} from 'fastest-levenshtein';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {Queryable} from '../../../database/createPool';
import type {ConcertFacts, ExtractionContext} from '../../AssistantProvider';
import type {TextBox} from '../../tickets/TextBox';
import {buildConcertFacts} from '../concerts/buildConcertFacts';
import {claimKnownNames} from '../concerts/claimKnownNames';
import {loadKnownNames} from '../concerts/loadKnownNames';
import {loadNameLists} from '../concerts/loadNameLists';
import {tokenizeSentence} from '../text/sentence';
import {FUNCTION_WORDS} from '../text/words';
import {joinWrappedPhrases} from './joinWrappedPhrases';
import {isRecognized, toPrintedLines} from './printedLines';
import {findPrintedNames} from './printedNames';
import {readPrintedDate} from './readPrintedDate';
import {readPrintedDetails} from './readPrintedDetails';
import {readPrintedMentions} from './readPrintedMentions';
import {isProse} from './smallPrint';
import {splitPhrases, type PhraseText} from './splitPhrases';

const GRAMMAR_WORDS = new Set(FUNCTION_WORDS);
const LETTERS_PER_MISREADING = 6;

// These bound the look-ups and the pairwise scoring of a long booking, which names its concert near the top.
const MAX_PHRASE_COUNT = 120;
const MAX_PHRASE_LENGTH = 160;
const MAX_TEXT_LENGTH = 3_000;
const MAX_NAME_COUNT = 100;

/** Replaces recognised text with the known name that it nearly spells. */
function correctSpelling(
  phrase: PhraseText,
  namesByKey: Map<string, string>,
): PhraseText {
  if (!isRecognized(phrase.line)) return phrase;
  const key = toNameKey(phrase.text);
  const closestKey = closest(key, [...namesByKey.keys()]);
  const editCount = distance(key, closestKey);
  const maxEditCount = phrase.isGuess ? key.length / LETTERS_PER_MISREADING : 0;
  if (editCount > maxEditCount) return phrase;
  return {
    ...phrase,
    text: namesByKey.get(closestKey) ?? phrase.text,
    isGuess: editCount > 0,
  };
}

/** Reads a ticket, poster or booking by its words, type sizes and layout. */
export async function readPrintedText(
  database: Queryable,
  boxes: TextBox[],
  {userId, today}: ExtractionContext,
): Promise<ConcertFacts> {
  const nameLists = await loadNameLists(database, userId);
  const namesByKey = new Map([...nameLists.artists, ...nameLists.venues]);
  const isKnownName = (text: string): boolean =>
    /\p{L}/u.test(text) && namesByKey.has(toNameKey(text));
  const lines = toPrintedLines(boxes);
  const phrases = joinWrappedPhrases(
    splitPhrases(lines, isKnownName)
      .filter(({text}) => text.length <= MAX_PHRASE_LENGTH && !isProse(text))
      .slice(0, MAX_PHRASE_COUNT),
    lines,
    isKnownName,
  ).map(phrase => correctSpelling(phrase, namesByKey));

  const sentence = tokenizeSentence(
    phrases
      .map(({text}) => text)
      .join('\n')
      .slice(0, MAX_TEXT_LENGTH),
  );
  const knownNames = await loadKnownNames(database, nameLists, sentence);
  const context = {sentence, knownNames, today};
  claimKnownNames(context, GRAMMAR_WORDS);

  const hasDollars = lines.some(({text}) => /\$ ?\d/.test(text));
  const country =
    knownNames.likelyCountry ?? (hasDollars ? 'United States' : undefined);
  const date = readPrintedDate(lines, today, country);
  const names = findPrintedNames(phrases, context).slice(0, MAX_NAME_COUNT);
  return buildConcertFacts(
    readPrintedMentions({...context, lines, names, dateLine: date?.line}),
    readPrintedDetails(lines, date, country),
  );
}
