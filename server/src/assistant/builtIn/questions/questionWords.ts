import {
  createWordSet,
  FUNCTION_WORDS,
  SEEING_VERBS,
  splitWords,
} from '../text/words';
import {QUESTION_PHRASES} from './questionPhrases';

export const HEARING_VERBS = splitWords(
  'hear heard play plays played playing sing sang sung perform performed',
);

export const YES_NO_OPENERS = createWordSet(
  'have has did do was were am is are ever any anything',
);

/** Words that show a question to be about concerts, although they set no condition. */
export const TOPIC_WORDS: ReadonlySet<string> = new Set([
  ...SEEING_VERBS,
  ...HEARING_VERBS,
  ...splitWords(
    'go going went been coming upcoming booked planned ticket tickets tix',
  ),
]);

/** Words that a question can hold without changing its query. */
export const FILLER_WORDS: ReadonlySet<string> = new Set([
  ...FUNCTION_WORDS.filter(word => word !== 'there'),
  ...TOPIC_WORDS,
  ...splitWords(`
    what whats which how many much often frequently frequent number
    list display tell give gave given find name remind know remember please pls hey hi hello ok okay thanks just again
    all any anything anyone anybody everything everyone altogether overall now yet already
    amount sum roughly approx approximately currently happening very really actually exactly different distinct unique separate live person alltime as
    time date dates night nights one ones history diary music money
    goes attend attending visit get got done come comes came during around back take took joined together marked mark
  `),
]);

/** Words that negate, compare or refer back. They are no names, so a step or a phrase must account for them. */
const RESERVED_WORDS = splitWords(`
  not no never without except excluding besides apart aside outside counting didnt havent hasnt wasnt werent dont
  or but only than more less fewer fewest least over under above below both either same other else
  before after since until till between ago when while if why because should far away open
  them they him her he she those these their his then there
  once twice second third fourth fifth per each every
`);

/** Qualities that the diary does not record. They are unsupported on their own, but can be part of a name. */
export const UNRECORDED_QUALITIES = createWordSet(`
  rock pop jazz metal punk indie folk rap hiphop hip hop classical electronic techno blues soul genre genres
  outdoor outdoors indoor indoors rain raining rained rainy snow sunny weather
  free cheap expensive sold soldout acoustic seated standing
  alone solo myself own abroad overseas home europe asia africa scandinavia new old big biggest small smallest
  long longest short shortest loud loudest good great bad unrated
  hour hours day days week weekend weekends weekday month months birthday christmas easter covid lockdown
  encore people
`);

/** The words that are no part of a name, unless they are capitalised or inside a diary name. */
export const QUESTION_WORDS: ReadonlySet<string> = new Set([
  ...FILLER_WORDS,
  ...RESERVED_WORDS,
  ...QUESTION_PHRASES.flatMap(({words}) =>
    words.length === 1 ? words.flat() : [],
  ),
]);
