import type {NamePhrase} from '../text/phrases';
import {createPhraseTable, matchPhrases} from '../text/phraseTable';
import {isSentenceStart, type Sentence, type Token} from '../text/sentence';

/** The words between two punctuation marks or clause boundaries. */
export interface Segment {
  tokens: Token[];
  clauseIndex: number;
  sentenceIndex: number;
  /** Its names belong to another concert or to none: "since I saw Pulp". */
  isComparison: boolean;
}

type Boundary = 'comparison' | 'clause';

const CLAUSE_OPENERS = createPhraseTable<Boundary | null>([
  [
    'clause',
    'then|but|because|although|though|while|after|afterwards|before|when|who|until',
  ],
  [
    'comparison',
    `since|than|unlike|covered|covering, cover|covers|instead of, reminded|reminds me|us,
     sound|sounds|sounded|looked|felt|was|were|bit|just like`,
  ],
  [null, 'then|after|before NAME, since DATE'],
]);

/** Ends a comparison, as in "my first gig since lockdown was Pulp". */
const MAIN_VERBS = ['was', 'is'];

function followsPunctuation({separator}: Token): boolean {
  return !['', '£', '$', '€', '¥'].includes(separator);
}

function listKeywords({tokens}: Sentence, phrases: NamePhrase[]): string[] {
  const nameTokens = new Set(phrases.flatMap(phrase => phrase.tokens));
  return tokens.map(token => {
    const isName =
      nameTokens.has(token) && (token.isProperNoun || token.key === 'the');
    return token.label?.toUpperCase() ?? (isName ? 'NAME' : token.key);
  });
}

export function splitSegments(
  sentence: Sentence,
  phrases: NamePhrase[],
): Segment[] {
  const openersByIndex = new Map(
    matchPhrases(CLAUSE_OPENERS, listKeywords(sentence, phrases)).map(
      ({start, meaning}) => [start, meaning],
    ),
  );
  const segments: Segment[] = [];
  for (const token of sentence.tokens) {
    const current = segments.at(-1);
    const opener = openersByIndex.get(token.index);
    const endsComparison =
      current?.isComparison &&
      (followsPunctuation(token) || MAIN_VERBS.includes(token.key));
    const startsClause =
      isSentenceStart(token) || Boolean(opener) || endsComparison;
    if (current && !startsClause && !followsPunctuation(token))
      current.tokens.push(token);
    else
      segments.push({
        tokens: [token],
        clauseIndex:
          (current?.clauseIndex ?? 0) + Number(Boolean(startsClause)),
        sentenceIndex:
          (current?.sentenceIndex ?? 0) + Number(isSentenceStart(token)),
        isComparison: opener === 'comparison',
      });
  }
  return segments;
}
