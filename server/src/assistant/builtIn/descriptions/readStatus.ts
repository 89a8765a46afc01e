import type {DescriptionFacts} from '../../AssistantProvider';
import type {KnownNames} from '../concerts/loadKnownNames';
import {createPhraseTable, matchPhrases} from '../text/phraseTable';
import {joinKeys, type Token} from '../text/sentence';
import {CONCERT_NOUNS, createWordSet, wordPattern} from '../text/words';
import {RELATION_NOUNS} from './descriptionWords';
import {fillsField, type Outline} from './outline';
import type {Candidate} from './readCandidates';

const EVENT = `${CONCERT_NOUNS.join('|')}|tour|festival|date|thing`;
const NOT = 'cant|couldnt|didnt|never|not|unable|wasnt';
const ILLNESS = 'flu|covid|tonsillitis|norovirus|ill|sick|unwell|poorly';

/**
 * `.` starts a clause, ARTIST is a headliner, PERSON somebody else, and FIELD any other word that fills a field.
 * Each phrase names its object, since a train or a support artist is missed or cancelled too.
 */
const STATUS_PHRASES = createPhraseTable<'attended' | 'missed' | 'cancelled'>([
  ['attended', 'saw|caught|watched ARTIST|PERSON'],
  [
    'missed',
    `missed|skipped|skip it|them|out .|as|due|with|thanks, missed|miss|skipped|skip ARTIST|${EVENT}, miss it .|as|due,
     . missed|skipped ., ${NOT} go|going|went|attend .|as|due|ARTIST, ${NOT} go in ., ${NOT} make ARTIST,
     didnt|never|not see|saw ARTIST .|at|in|on|as|FIELD,
     ${NOT} make|made it .|as|due|there|ARTIST, supposed|meant see|go ARTIST, sold ticket|tickets, gave ticket|tickets away,
     too ${ILLNESS}|tired go, . stayed home, . stayed at home`,
  ],
  [
    'cancelled',
    `.|it|they|he|she|which|ARTIST|FIELD|${EVENT} cancelled|canceled .|due|on|at|for|by|in|last|as|ARTIST|FIELD|it|${EVENT},
     .|it|which|ARTIST|FIELD|${EVENT} called|rained off, called it off`,
  ],
]);

const PAST_PLAN_PATTERN = wordPattern`(?:had|bought|booked)(?: \w+){0,2} (?:tickets?|tix)|(?:was|were) (?:going|supposed|meant|due) to`;
const OBSTACLE_PHRASES = createPhraseTable([
  [
    'obstacle',
    `. ${ILLNESS} .|so|that|with|on|stayed|sold, . too|really|caught|fell ${ILLNESS}, . a cold|fever|migraine, . came down with,
     . food poisoning, . tested positive, . in hospital, . broke leg|ankle, . work|working|forgot|overslept .|that,
     . stuck at work, car|train broke down ., train|trains|flight cancelled|canceled .`,
  ],
]);
/** After an obstacle, these show that it did not stop the writer: "had flu, went anyway". */
const CONCESSIONS = createWordSet(
  'but though anyway still went made managed late after afterwards',
);

/** Reverses the phrase after it: "nearly missed it", "I'm meant to see". */
const NEGATIONS = createWordSet(
  'nearly almost never not didnt wouldnt couldnt cant wont want im am are',
);

/** Somebody else stays the subject until the writer or the artist is named: "Dad was ill and couldn't go". */
const OTHER_SUBJECT_PATTERN = /\. PERSON(?: (?!WRITER|ARTIST)\S+)*/g;

/** "Sold his ticket" says nothing of the writer's. */
const OTHER_TICKET_PATTERN = /^(?:his|her|their) tickets?$/;

const SKIPPED_WORDS = createWordSet(`
  the my our their his her whole was were is got get has had have been able to end ended up
  then and again sadly unfortunately later
`);

/** True for "had tickets but had flu", which only implies that the concert was missed. */
function isPrevented({segments}: Outline, keywords: string[]): boolean {
  return (
    PAST_PLAN_PATTERN.test(joinKeys(segments.flatMap(({tokens}) => tokens))) &&
    matchPhrases(OBSTACLE_PHRASES, keywords).some(
      ({end}) => !keywords.slice(end).some(keyword => CONCESSIONS.has(keyword)),
    )
  );
}

/** A concert that the text says was seen has no other status. */
export function readStatus(
  outline: Outline,
  candidates: Candidate[],
  knownNames: KnownNames,
): DescriptionFacts['status'] {
  function toKeyword(token: Token, index: number, tokens: Token[]): string {
    if (OTHER_TICKET_PATTERN.test(joinKeys(tokens.slice(index, index + 2))))
      return 'PERSON';
    const source = candidates.find(({phrase}) => phrase.tokens.includes(token));
    if (source?.role === 'support' || source?.role === 'companion')
      return 'PERSON';
    if (source && (source === candidates[0] || source.role === 'headliner'))
      return 'ARTIST';
    if (fillsField(token, outline) && source?.role !== 'artist') return 'FIELD';
    if (token.key === 'i' || token.key === 'we') return 'WRITER';
    if (token.key === 'but') return 'but .';
    const isPerson =
      token.label === 'name' ||
      RELATION_NOUNS.includes(token.key) ||
      knownNames.findPerson([token]);
    return isPerson ? 'PERSON' : token.key;
  }
  const keywords = outline.segments
    .flatMap(({tokens}) => ['.', ...tokens.map(toKeyword)])
    .filter(keyword => !SKIPPED_WORDS.has(keyword))
    .join(' ')
    .replace(OTHER_SUBJECT_PATTERN, '.')
    .replaceAll('WRITER', '.')
    .split(' ')
    .concat('.');
  const statuses = matchPhrases(STATUS_PHRASES, keywords)
    .filter(({start}) => !NEGATIONS.has(keywords[start - 1] ?? ''))
    .map(({meaning}) => meaning);
  if (statuses.includes('attended')) return null;
  return (
    statuses.findLast(meaning => meaning !== 'attended') ??
    (isPrevented(outline, keywords) ? 'missed' : null)
  );
}
