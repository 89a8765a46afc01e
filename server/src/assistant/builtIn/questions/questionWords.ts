import {
  CONCERT_NOUNS,
  createWordSet,
  FUNCTION_WORDS,
  SEEING_VERBS,
  splitWords,
} from '../text/words';

export const HEARING_VERBS = splitWords(
  'hear heard play plays played playing sing sang sung perform performed',
);

/** Words that negate, compare or refer back. Unless a step claims them, no query expresses the question. */
export const UNSUPPORTED_WORDS = createWordSet(`
  not no never without except excluding besides apart outside didnt havent hasnt wasnt werent dont
  or but only than more less fewer fewest least over under above below both either same other else
  before after since until till between ago when while if why because should
  them they him her he she those these their his then
  once twice second third fourth fifth average per each every
`);

/** Qualities that the diary does not record. They are unsupported on their own, but can be part of a name. */
export const UNRECORDED_QUALITIES = createWordSet(`
  rock pop jazz metal punk indie folk rap hiphop hip hop classical electronic techno blues soul genre genres
  outdoor outdoors indoor indoors rain raining rained rainy snow sunny weather
  free cheap expensive sold soldout acoustic seated standing
  alone solo myself own abroad overseas home europe asia africa new old big biggest small smallest
  long longest short shortest loud loudest good great bad unrated festival festivals
  hour hours day days week weekend weekends weekday month months birthday
  headline headlined headlining headliner headliners encore people
`);

export const QUESTION_WORDS: ReadonlySet<string> = new Set([
  ...FUNCTION_WORDS,
  ...CONCERT_NOUNS,
  ...SEEING_VERBS,
  ...HEARING_VERBS,
  ...UNSUPPORTED_WORDS,
  ...splitWords(`
    what whats which who whos whom whens where wheres how many much often frequently frequent number count
    list tell give gave given find name remind know remember please pls hey hi ok okay thanks just again
    ever all any anything anyone anybody everything everyone total altogether overall far now yet already
    amount sum roughly approximately currently happening very really actually exactly different distinct unique separate live person alltime as
    time times date dates night nights one ones history diary music ticket tickets tix money
    go goes going gone went attend attended attending visit visited get got logged done come comes came
    during around back take took joined together
    first earliest oldest last latest newest recent recently previous next upcoming coming booked planned lined future scheduled
    most top best highest greatest worst lowest busiest mostseen toprated bestrated highestrated lowestrated
    favourite favourites favorite favorites favourited favorited fave faves fav marked mark
    rate rated rating ratings score scored spend spent spending cost costs pay paid cheapest priciest
    miss missed skip skipped cancelled canceled support supported supporting opened
    artist artists band bands act acts singer singers musician musicians performer performers
    venue venues place places city cities town towns country countries song songs track tracks setlist
    friend friends mate mates buddy companion companions year years
  `),
]);
