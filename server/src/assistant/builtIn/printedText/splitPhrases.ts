import {findKey} from 'es-toolkit';
import {findLineBelow, isLegible, type PrintedLine} from './printedLines';
import {maskDetails} from './readPrintedDetails';
import {
  ADDRESS_LABEL,
  ARTIST_LABEL,
  PARTY_LABEL,
  removeAccents,
  VENUE_LABEL,
} from './ticketVocabulary';

/** What the words before a phrase say about it. A label is stated, as in "Venue:", and the others are hints. */
export type Cue =
  | 'artistLabel'
  | 'venueLabel'
  | 'address'
  | 'party'
  | 'presents'
  | 'billing'
  | 'support'
  | 'at';

/** A run of text between cues and details, which may hold names. */
export interface PhraseText {
  text: string;
  /** The last line, if the phrase wraps. */
  line: PrintedLine;
  /** Of its tallest line. */
  height: number;
  /** True if the text may not be what was printed. */
  isGuess: boolean;
  cue?: Cue;
  /** The cue that follows, on this line or at the start of the one below. */
  nextCue?: Cue;
}

interface Piece {
  text: string;
  cue?: Cue;
}

const CUE_SOURCES: Record<Cue, string> = {
  party: String.raw`^(?:${PARTY_LABEL}|from|to|sent|cc|reply-to|von|an|de|para|ticket type) ?:|^(?:hi|hello|hey|dear|hola|hallo|bonjour)\b(?=[^,!]{1,30}[,!])|\b(?:(?:presented|promoted|produced|sponsored|powered|organi[sz]ed|brought to you) ?[be]y|in association with|by arrangement with|patrocina|colabora)\b`,
  artistLabel: String.raw`^${ARTIST_LABEL} ?:`,
  venueLabel: String.raw`^${VENUE_LABEL} ?:`,
  address: String.raw`^${ADDRESS_LABEL} ?:`,
  presents: String.raw`presents\b|\b(?:proudly )?(?:presents?|presentan?|presenten?t?|prasentier(?:t|en)|welcomes?(?: to)?)\b`,
  billing: String.raw`\b(?:an? ?(?:evening|audience|night) ?with|(?:e-?)?tickets? (?:for|to see|to)(?! (?:this|the event|your|be)\b)|(?:order|booking|confirmation|purchase|details) for|(?:you're|you are) (?:going to see|going to|seeing|off to see|off to)|entradas? para|(?:tickets?|karten?) fur|billets? pour)\b|\b(?:confirmation|confirmed|your (?:e-?)?tickets?) ?[:–-]`,
  support: String.raw`(?:(?:\b(?:with|plus|and)|[+&]) ?)?(?:very ?)?(?:\bspecial ?guests?|\bsupport(?:ed by| from| by| acts?)?|\bartistas? invitad[oa]s?|\bpremiere partie|\bteloneros?|\bvorband)\b|(?:\b(?:with|plus|and)|[+&]) ?guests?\b|\b(?:with|featuring|feat)\b|\bw/|^(?:plus|con|mit|avec)\b| plus |^\+| and$`,
  at: String.raw`\b(?:live )?at\b|(?<!\S)@`,
};
const CUE_PATTERN = new RegExp(
  Object.entries(CUE_SOURCES)
    .map(([cue, source]) => `(?<${cue}>${source})`)
    .join('|'),
  'gi',
);
/** A masked detail, a row of stars, or the end of a sentence. */
const BREAK_PATTERN =
  /(?: (?:scheduled |is )?(?:on|for) )?¦+|\s*[*#]+\s*|(?<=\p{Ll}{4})[.!?] (?=\p{Lu}\p{Ll}* \p{Ll})/u;
const MAIL_PREFIX_PATTERN =
  /^(?:(?:subject|asunto|betreff|objet|fwd?|re|wg|tr) ?: ?)+/i;

/** Splits a line at its cues. A cue at the end of the line gives a piece without text. */
function splitAtCues(
  lineText: string,
  isKnownName: (text: string) => boolean,
): Piece[] {
  const text = lineText.replace(MAIL_PREFIX_PATTERN, '');
  const pieces: Piece[] = [];
  let start = 0;
  let cue: Cue | undefined;
  for (const match of removeAccents(text).matchAll(CUE_PATTERN)) {
    // "Panic! at the Disco" is one name.
    if (isKnownName(text.slice(start))) break;
    pieces.push({text: text.slice(start, match.index), cue});
    start = match.index + match[0].length;
    cue = findKey(CUE_SOURCES, (_, name) => match.groups?.[name] !== undefined);
  }
  return [...pieces, {text: text.slice(start), cue}]
    .map(piece => ({...piece, text: trimPunctuation(piece.text)}))
    .filter(piece => piece.text !== '' || piece.cue !== undefined);
}

function trimPunctuation(text: string): string {
  return text.replace(/^[\s.,:;·•|/*"–—-]+|[\s:;·•|/*"–—]+$| -$/g, '');
}

/** Returns the text of each line between its cues, dates, times, prices and seats. */
export function splitPhrases(
  lines: PrintedLine[],
  isKnownName: (text: string) => boolean,
): PhraseText[] {
  const piecesByLine = new Map(
    lines.map(line => [line, splitAtCues(line.text, isKnownName)]),
  );
  const inheritedCues = new Map<PrintedLine | undefined, Cue | undefined>();
  return [...piecesByLine].flatMap(([line, pieces]) => {
    const lineBelow = findLineBelow(line, lines);
    const [pieceBelow] = (lineBelow && piecesByLine.get(lineBelow)) ?? [];
    const lastPiece = pieces.at(-1);
    // "With guests" and "plus support" announce no name.
    if (
      lastPiece?.text === '' &&
      !/(?<!special ?)guests?\W*$|support$/i.test(line.text)
    )
      inheritedCues.set(lineBelow, lastPiece.cue);

    return pieces.flatMap((piece, pieceIndex) => {
      const cue = piece.cue ?? inheritedCues.get(line);
      const texts = isKnownName(piece.text)
        ? [piece.text]
        : maskDetails(piece.text).split(BREAK_PATTERN).map(trimPunctuation);
      return texts
        .map((text, index) => ({
          text,
          line,
          height: line.height,
          isGuess: !isLegible(line),
          cue: index === 0 || cue === 'party' ? cue : undefined,
          nextCue:
            index === texts.length - 1
              ? (pieces[pieceIndex + 1] ?? pieceBelow)?.cue
              : undefined,
        }))
        .filter(({text}) => text !== '');
    });
  });
}
