import type {NamePhrase} from '../text/phrases';
import {CONCERT_NOUNS, SEEING_VERBS, wordPattern} from '../text/words';
import {QUANTIFIERS, RELATION_NOUNS} from './descriptionWords';

/** What the grammar around a phrase says about it. */
export type Cue =
  | 'artist'
  | 'headliner'
  | 'support'
  | 'venue'
  | 'location'
  | 'destination'
  | 'origin'
  | 'tour'
  | 'companion'
  | 'with'
  | 'conjunction'
  | 'commonNoun'
  | 'none';

interface CueRule {
  cue: Cue;
  prefix?: RegExp;
  suffix?: RegExp;
}

const CONCERT_NOUN = `(?:${CONCERT_NOUNS.join('|')})`;

/** The first rule that matches applies. */
const CUE_RULES: CueRule[] = [
  {cue: 'tour', suffix: wordPattern`^tour`},
  {cue: 'venue', prefix: wordPattern`(?:at|venue(?: was| is)?)$`},
  {cue: 'commonNoun', suffix: wordPattern`^presents?`},
  {
    cue: 'commonNoun',
    prefix: wordPattern`(?:(?:presented|promoted) by|(?:not|opened|started|closed|finished|ended|stayed) with|without)$`,
  },
  {cue: 'location', prefix: wordPattern`(?:in|near|outside|location)$`},
  {
    cue: 'support',
    prefix: wordPattern`(?:supported by|(?:support|openers?|opening)(?: acts?| bands?)?(?: from| by| was| were)?|guests?|plus|ft|feat|featuring|alongside)$`,
  },
  {
    cue: 'headliner',
    prefix: wordPattern`(?:open(?:s|ed|ing)? (?:up )?for|supporting|supported|headlined by|headliner(?: was)?)$`,
  },
  {
    cue: 'support',
    suffix: wordPattern`^(?:also (?:played|performed)|open(?:ed|ing)|support(?:ed|ing)(?! by)|(?:as|in|were|was)(?: the)? (?:support|opener|opening|supporting))`,
  },
  {
    cue: 'artist',
    prefix: wordPattern`(?:${SEEING_VERBS.join('|')}|missed|(?:tickets?|tix)(?: booked)? (?:for|to)|(?:band|singer|act|group) (?:called|named)|(?:${CONCERT_NOUN}|lineup)(?: ever)? (?:was|is)|presents?|^artists?|^bands?|^lineup)(?: both)?$`,
  },
  {cue: 'venue', prefix: wordPattern`(?:called|named)$`},
  {
    cue: 'companion',
    prefix: wordPattern`(?:${RELATION_NOUNS.join('|')}|me and|took|taking|met)$`,
  },
  {
    cue: 'companion',
    suffix: wordPattern`^(?:and (?:i|me) (?:saw|went|are|were|caught|got)|(?:took|got|bought) (?:me|us))`,
  },
  {cue: 'origin', prefix: wordPattern`(?<!back )from$`},
  {cue: 'with', prefix: wordPattern`with$`},
  {cue: 'conjunction', prefix: wordPattern`^(?:and|then|and then|and also)$`},
  {
    cue: 'destination',
    prefix: wordPattern`(?:to|(?<!(?:they|he|she) )(?:play(?:s|ed|ing)?|headlin(?:es?|ed|ing)))$`,
  },
  {
    cue: 'commonNoun',
    prefix: wordPattern`(?:${QUANTIFIERS.join('|')}|my|our|their|his|her|this|that)(?: of| (?!${CONCERT_NOUN}|night|time|ever)\w+)?$`,
  },
];

const PERFORMER_SUFFIX_PATTERN = wordPattern`^(?:at|live|play\w*|perform\w*|headlin\w+|support\w+|open\w*|tickets?|${CONCERT_NOUN}|(?:are|is|were|was) (?:play|com|headlin)ing)`;

export function readCue({prefix, suffix}: NamePhrase): Cue {
  const rule = CUE_RULES.find(
    ({prefix: before, suffix: after}) =>
      before?.test(prefix) ?? after?.test(suffix),
  );
  return rule?.cue ?? 'none';
}

/** True for the "Blur" of "Blur played" and "the Blur gig". */
export function hasPerformerSuffix({suffix}: NamePhrase): boolean {
  return PERFORMER_SUFFIX_PATTERN.test(suffix);
}
