import type {DescriptionFacts} from '../../AssistantProvider';
import {createPhraseTable, matchPhrases} from '../text/phraseTable';
import type {Token} from '../text/sentence';
import {CONCERT_NOUNS, createWordSet} from '../text/words';
import type {Candidate} from './readCandidates';
import type {Segment} from './segments';

const EVENT = `${CONCERT_NOUNS.join('|')}|tour|festival|date|thing`;
const CANCELLED = 'cancelled|canceled';
const NOT = 'couldnt|didnt|never|not|unable';

/**
 * `.` is the boundary of a segment, ARTIST a headliner, and FIELD any other word that fills a field.
 * Each phrase names its object, since a train or a support act is missed or cancelled too.
 */
const STATUS_PHRASES = createPhraseTable<DescriptionFacts['status']>([
  [
    'missed',
    `missed|miss|skipped|skip it|them|ARTIST|out ., missed|miss|skipped|skip ARTIST|${EVENT},
     missed|miss it|them|out as|due|with|thanks, . missed|skipped ., ${NOT} go|went|attend .|as|due,
     ${NOT} make|made it .|as|due|there, ${NOT} make|made it to ARTIST, ${NOT} go to ARTIST, ${NOT} make ARTIST,
     ${NOT} go in end, sold ticket|tickets, gave ticket|tickets away`,
  ],
  [
    'cancelled',
    `.|it|they|he|she|which|ARTIST|FIELD|${EVENT} ${CANCELLED} .|due|on|at|for|by|in|last|as|and|ARTIST|FIELD|it|${EVENT},
     .|it|which|ARTIST|FIELD|${EVENT} called|rained off, called it off`,
  ],
]);

/** Reverses the phrase after it: "nearly missed it". */
const NEGATIONS = createWordSet(
  'nearly almost never not didnt wouldnt couldnt',
);

const SKIPPED_WORDS = createWordSet(
  'the my our whole i we was were is got has had have been able but then and sadly unfortunately later',
);

export function readStatus(
  segments: Segment[],
  candidates: Candidate[],
): DescriptionFacts['status'] {
  function toKeyword(token: Token): string {
    const role = candidates.find(({phrase}) =>
      phrase.tokens.includes(token),
    )?.role;
    if (role === 'support' || role === 'companion') return token.key;
    if (token.label === 'date' || token.label === 'detail') return 'FIELD';
    if (candidates[0]?.phrase.tokens.includes(token) || role === 'headliner')
      return 'ARTIST';
    return role === undefined || role === 'artist' ? token.key : 'FIELD';
  }
  const keywords = segments
    .flatMap(({tokens}) => ['.', ...tokens.map(toKeyword)])
    .filter(keyword => !SKIPPED_WORDS.has(keyword));
  const match = matchPhrases(STATUS_PHRASES, [...keywords, '.']).findLast(
    ({start}) => !NEGATIONS.has(keywords[start - 1] ?? ''),
  );
  return match?.meaning ?? null;
}
