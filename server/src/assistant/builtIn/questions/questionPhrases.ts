import type {
  HistoryQuery,
  NameCondition,
} from '@stublight/domain/assistant/historyQuery';
import {createPhraseTable} from '../text/phraseTable';
import {CONCERT_NOUNS} from '../text/words';

export type Tense = 'future' | 'past' | 'present';

/** What one phrase contributes to a query. */
export interface Meaning extends Partial<
  Pick<
    HistoryQuery,
    | 'intent'
    | 'subject'
    | 'selection'
    | 'status'
    | 'subjectRole'
    | 'periodRule'
    | 'isFestivalOnly'
  >
> {
  tense?: Tense;
  /** The subject of "who" or "where", unless a noun gives another. */
  impliedSubject?: HistoryQuery['subject'];
  /** A word whose effect depends on the rest of the question. */
  modifier?: 'average' | 'rating' | 'top' | 'favourite' | 'with' | 'total';
  /** Applies to the last NAME of the phrase. */
  name?: Partial<NameCondition>;
  isUnsupported?: true;
}

const CONCERT = CONCERT_NOUNS.join('|');
const ARTIST =
  'artist|artists|band|bands|act|acts|singer|singers|musician|musicians|performer|performers';
const VENUE = 'venue|venues|place|places';
const CITY = 'city|cities|town|towns';
const COMPANION =
  'friend|friends|mate|mates|buddy|buddies|companion|companions';
const FAVOURITE = 'favourite|favorite|fave|fav';
const UNITS = 'days|weeks|months|years|sleeps';
const UNTIL = 'until|till|til|to|before';
const GAP = 'gap|break|wait|drought|pause';
const SEEN = 'seen|see|been|visited|heard|caught';
const NOT = 'not|havent|didnt';
const EXCEPT = 'outside|without|except|excluding|besides|not';

/**
 * NAME, DATE and DETAIL stand for claimed words, and `^` and `$` for the ends
 * of the question. A longer phrase overrides the phrases inside it.
 */
export const QUESTION_PHRASES = createPhraseTable<Meaning>([
  [{intent: 'count'}, 'how many, number of, count'],
  [{intent: 'count', tense: 'past'}, 'how often'],
  [{intent: 'mostSeen'}, 'most|mostseen|mostvisited|busiest'],
  [{intent: 'mostSeen', subject: 'years'}, `most ${CONCERT} in a|one year`],
  [{intent: 'mostSeen', subject: 'months'}, 'busiest month|months'],
  [
    {intent: 'spending'},
    'spend|spent|spending|cost|costs|pay|paid|price|prices',
  ],
  [{intent: 'spending', tense: 'past'}, 'how much was|were'],
  [{intent: 'spending', tense: 'present'}, 'how much is|are'],
  [{intent: 'averagePerYear'}, 'per|a year'],
  [{intent: 'averagePerMonth'}, 'per|a month'],
  [
    {intent: 'hours'},
    'many|total hours, hours of, much time, how long have i spent',
  ],
  [
    {intent: 'longestGap'},
    `longest|biggest ${GAP}, longest|biggest ${GAP}|time|stretch between|without, longest|biggest ${GAP} between two,
     longest dry spell, longest ive|i gone|been|went|waited without|between, longest i have gone|been without|between`,
  ],
  [
    {intent: 'daysAway', tense: 'future'},
    `how long ${UNTIL}, how long is it ${UNTIL}, how many ${UNITS} ${UNTIL}, how many ${UNITS} left ${UNTIL},
     how many ${UNITS} is it ${UNTIL}, ^ days ${UNTIL}, how soon`,
  ],
  [
    {intent: 'daysAway', tense: 'past'},
    `how long ago|since, how long is it since, how long has it been since, ^ days since,
     how many ${UNITS} ago|since, how many ${UNITS} is it since, how many ${UNITS} has it been since`,
  ],

  [{subject: 'concerts'}, `${CONCERT}|times`],
  [{subject: 'artists'}, ARTIST],
  [{subject: 'venues'}, `${VENUE}, ${CONCERT} ${VENUE}`],
  [{subject: 'cities'}, CITY],
  [{subject: 'countries'}, 'country|countries'],
  [
    {subject: 'songs', tense: 'past'},
    'song|songs|track|tracks|setlist, what did NAME play',
  ],
  [{subject: 'companions'}, `${COMPANION}, ${CONCERT} ${COMPANION}`],
  [{subject: 'years'}, `year|years, gig|concert year`],
  [{subject: 'months'}, 'what|which month|months'],
  [{subject: 'weekdays'}, 'what|which day|weekday, day|night of the week'],
  [{subject: 'festivals', isFestivalOnly: true}, 'festival|festivals'],
  [{isFestivalOnly: true}, 'at|on festivals, at a festival'],
  [{impliedSubject: 'artists'}, 'who|whos|whom'],
  [{impliedSubject: 'venues'}, 'where|wheres'],
  [
    {impliedSubject: 'companions', tense: 'past'},
    'who came|went|joined, who did i take',
  ],

  [{selection: 'first'}, 'first|earliest|oldest'],
  [
    {selection: 'last'},
    'last|latest|newest|recent|recently|previous, most recent|recently',
  ],
  [{selection: 'next', tense: 'future'}, 'next'],
  [
    {selection: 'bestRated'},
    'best|highest|greatest|bestrated|highestrated|toprated, top rated',
  ],
  [
    {selection: 'bestRated', subject: 'concerts'},
    `${FAVOURITE} show|gig|concert, ${FAVOURITE} NAME|ever show|gig|concert`,
  ],
  [{selection: 'worstRated'}, `worst|lowest|lowestrated, least ${FAVOURITE}`],
  [
    {selection: 'mostExpensive'},
    `priciest|dearest, most expensive, cost|spend|spent|pay|paid the most, most i|ive paid|spent,
     most i|ive have|ever paid|spent, highest price, highest ticket price`,
  ],
  [
    {selection: 'cheapest'},
    'cheapest, least expensive, cost the least, lowest price, lowest ticket price',
  ],

  [
    {selection: 'first', periodRule: 'firstSeen', tense: 'past'},
    'for the first time, first see|saw|seen|visit|visited|hear|heard',
  ],
  [{periodRule: 'firstSeen'}, 'discover|discovered, new to me'],
  [{periodRule: 'firstSeen', subject: 'artists'}, `new ${ARTIST}`],
  [{periodRule: 'firstSeen', subject: 'venues'}, `new ${VENUE}`],
  [{periodRule: 'firstSeen', subject: 'cities'}, `new ${CITY}`],
  [{periodRule: 'notSeen', tense: 'past'}, `${NOT} ${SEEN}, ${NOT} i ${SEEN}`],

  [
    {subjectRole: 'support'},
    'support|supports|supported|supporting|opened|opening|opens, NAME supported by',
  ],
  [{subjectRole: 'support', subject: 'artists'}, 'opener|openers'],
  [{subjectRole: 'headliner'}, 'headline|headlines|headlined|headlining'],
  [{subjectRole: 'headliner', subject: 'artists'}, 'headliner|headliners'],
  [
    {subjectRole: 'support', subject: 'artists'},
    `NAME support|supporting|opening ${ARTIST}`,
  ],
  [
    {name: {role: 'support'}},
    `NAME open|opened|opening|supported|supporting, NAME ever open|opened|support|supported,
     did|does|will|see|saw|seen NAME support, NAME as support|opener, NAME as|was|were a|an|the support|opener,
     NAME as a|an|the support|opening act|band, supported by NAME`,
  ],
  [
    {name: {role: 'headliner'}},
    `NAME headline|headlined|headlining, NAME ever headline|headlined, NAME as headliner|headliners,
     NAME as|was|were a|the headliner, headlined by NAME`,
  ],
  [
    {name: {isExcluded: true}},
    `${EXCEPT} NAME, ${EXCEPT}|wasnt|werent of|in|at|by|for|with|counting NAME, apart|aside|away from NAME, other than NAME`,
  ],
  [{name: {isAlternative: true}}, 'NAME or NAME, NAME or in|at|by|with NAME'],

  [{status: 'missed'}, 'miss|missed|skip|skipped'],
  [{status: 'cancelled'}, 'cancelled|canceled'],
  [
    {tense: 'future'},
    `upcoming|booked|planned|scheduled|future|will|soon|im, coming|lined up, am i, i am, are we,
     whats left, have|got ticket|tickets|left, have|got a|any ticket|tickets`,
  ],
  [
    {tense: 'past'},
    `did|was|were|had|saw|seen|been|went|gone|attended|caught|watched|heard|played|visited|logged|ever|spent|paid,
     opened|supported|headlined, so far, my diary|history, do i go|visit|spend|usually, did i have tickets, what was i doing,
     did NAME support, NAME opened|supported|headlined`,
  ],
  [{tense: 'past', subject: 'concerts'}, `past ${CONCERT}`],
  [
    {tense: 'present'},
    'is|are|do|does|whens|wheres|whos|playing, have i got, got any, whats|anything on',
  ],

  [{modifier: 'average'}, 'average|avg|typical|typically|usually'],
  [
    {modifier: 'rating', tense: 'past'},
    'rate|rated|rating|ratings|score|scored',
  ],
  [{modifier: 'top'}, 'top'],
  [{modifier: 'total'}, 'total'],
  [
    {modifier: 'favourite'},
    `${FAVOURITE}|favourites|favorites|faves|favourited|favorited`,
  ],
  [{modifier: 'with'}, 'with'],

  // Follow-ups, commands, facts outside the diary, and details that no query selects.
  [
    {isUnsupported: true},
    `^ and, ^ what|how about, that|this show|gig|concert|one|night|year|band|venue, was|is|did|rate it|that,
     at night, what time, first|last|opening song|track, ${CONCERT} i paid, open|opened with,
     ^ mark|rate, remind me about|to, ^ how do|can|to, can|could i get, ^ who is NAME $, who is in NAME, NAME from $,
     with|in|at just NAME, just with|in|at NAME, who|where have|did|do i spend|spent`,
  ],
  // These only override the phrases inside them, or allow a reserved word.
  [
    {},
    `^ show, show me, what|which is|are, do you, the band|artist|singer|song|track NAME,
     with NAME|DETAIL, with a|my NAME|DETAIL, with my friend|mate NAME, play|tour with,
     ^|me|know|remember|and when, when $, before $, or not $, at least once, either NAME, in my life|lifetime`,
  ],
  [
    {tense: 'past'},
    'when did|was|were, when i saw, and who|where|when was it, was it|that i, was|were there, there been, played with',
  ],
  [{tense: 'present'}, 'when is|are, is|are there, playing with'],
]);
