import {
  CONCERT_NOUNS,
  createWordSet,
  FUNCTION_WORDS,
  SEEING_VERBS,
  splitWords,
} from '../text/words';

export const RELATION_NOUNS = splitWords(`
  friend friends mate mates buddy pal pals bestie mum mom mother dad father parents sister sis brother bro
  wife husband partner girlfriend boyfriend gf bf fiance fiancee son daughter kids cousin uncle aunt family
  flatmate roommate housemate colleague colleagues coworker lads girls guys ex
`);

export const QUANTIFIERS = splitWords(
  'a an some any another one two three four five six several few couple bunch loads lots',
);

const OTHER_GRAMMAR_WORDS = splitWords(`
  they them their theyre he she his her him who which when where what how while then than but or as if because
  not no didnt dont cant couldnt wasnt wont never ever just also too very really quite only even still again
  finally once twice here over down off into onto near outside inside after before during around back ago since until
  early late mid earlier later last next first second third other all both every most much more such
  maybe probably sometime somewhere someone something like plus ft feat featuring alongside aka
  although though afterwards instead without either same ahead compared way wanted
`);

const EVENT_WORDS = splitWords(`
  go goes going gonna gone went got get getting took take taking bought booked buy grabbed paid cost spent won
  heading headed drove flew travelled traveled came come coming attended attending made managed wait remember think forgot
  play plays played playing perform performs performed performing sang headline headlines headlined headlining headliner
  support supports supported supporting open opens opened opening opener openers special guest guests
  called named add log please gave give rated start started starts stage stood sat met
  live ticket tickets tix tour doors night nights evening afternoon day days week weeks weekend month months year years time
  band bands act acts group singer artist artists lineup bill seats each sold reunion warmup half bit end
  present presents presented promoted venue location date
  omg lol wow yay tbh btw ok okay yeah um
`);

/** Words that tell of the night, and so make a sentence a note. */
export const NARRATIVE_WORDS = createWordSet(`
  amazing awesome brilliant incredible fantastic great good best worst bad terrible awful unreal insane epic class
  wonderful lovely beautiful perfect superb stunning magical unbelievable unforgettable phenomenal mental sick fun
  loud sweaty packed tiny intimate favourite favorite excited buzzing stoked absolutely totally honestly literally
  loved enjoyed cried danced rained crowd encore trip birthday anniversary holiday missed skipped cancelled canceled
  dinner lunch drinks pints stayed parked wearing wore covered closed finished ended supposed meant
`);

/** The words of a description that are no part of a name, unless they are capitalised or inside a known name. */
export const DESCRIPTION_WORDS: ReadonlySet<string> = new Set([
  ...FUNCTION_WORDS,
  ...CONCERT_NOUNS,
  ...SEEING_VERBS,
  ...RELATION_NOUNS,
  ...QUANTIFIERS,
  ...OTHER_GRAMMAR_WORDS,
  ...EVENT_WORDS,
  ...NARRATIVE_WORDS,
]);
