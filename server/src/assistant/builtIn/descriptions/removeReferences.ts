import type {ParseContext} from '../concerts/mentions';
import {isFestival} from '../concerts/placeMentions';
import {findPrefix, type NamePhrase} from '../text/phrases';
import {joinKeys} from '../text/sentence';
import {wordPattern} from '../text/words';
import {readCue} from './phraseCues';

const POSSESSIVE = '(?: their| his| her)?';
const OTHER_EVENT_PATTERN = wordPattern`(?:(?:day|night|week|weekend|month|year)s? (?:after|before)|same \w+ as|compared (?:to|with)|wanted|(?:couldnt|didnt) get)${POSSESSIVE}$`;
/** Before an artist or a venue, these can be about this concert: "on before Blur", "on the way to Paradiso". */
const OTHER_FESTIVAL_PATTERN = wordPattern`(?:after(?:(?: \w+){0,3} from)?|before|ahead of|as|like|(?<!all the )way(?: back)? to|(?:warm)?up(?: gig| show)? for)${POSSESSIVE}$`;
const OCCASION_PATTERN = wordPattern`^(?:christmas|xmas|easter|thanksgiving|new year|half ?term|midnight|midday|noon|lunchtime|sunset|sunrise|dusk|dawn)$`;

/** Removes the names that only date the concert or compare it with another event: "the day after Glastonbury". */
export function removeReferences(
  phrases: NamePhrase[],
  context: ParseContext,
): NamePhrase[] {
  const {knownNames} = context;
  return phrases.flatMap(phrase => {
    const {tokens, prefix, suffix} = phrase;
    const isReference =
      OTHER_EVENT_PATTERN.test(prefix) ||
      (readCue(phrase) === 'venue' &&
        OCCASION_PATTERN.test(joinKeys(tokens))) ||
      (OTHER_FESTIVAL_PATTERN.test(prefix) && isFestival(tokens, context));
    if (!isReference) return [phrase];
    // No grammar divides the two names of "the day after Glastonbury Pulp played".
    const rest = tokens.slice(
      findPrefix(tokens, knownNames.isVenueOrFestival).length || tokens.length,
    );
    const [firstToken] = rest;
    return firstToken && knownNames.isArtist(rest)
      ? [{tokens: rest, prefix: '', suffix, firstToken}]
      : [];
  });
}
