import {difference} from 'es-toolkit';
import {formatName, type Mention, type MentionRole} from '../concerts/mentions';
import {isVenueLike} from '../concerts/placeMentions';
import {joinKeys} from '../text/sentence';
import {
  listFollowingNames,
  type Choice,
  type Page,
} from './chooseHeadlinerAndVenue';
import {isRecognized} from './printedLines';
import type {PrintedName} from './printedNames';

const MIN_SUPPORT_CONFIDENCE = 0.85;

function toArtistMention(
  {name, isEvident}: Choice,
  role: MentionRole,
  {sentence, knownNames}: Page,
): Mention {
  const knownName = knownNames.findArtist(name.tokens);
  return {
    role,
    name: knownName ?? formatName(sentence, name.tokens),
    isUncertain: !isEvident || name.isGuess,
  };
}

/** Returns the names that run on from `name` without a gap, as the artists of a lineup do. */
function listConsecutiveNames(
  name: PrintedName,
  candidates: PrintedName[],
  page: Page,
): PrintedName[] {
  const [next] = listFollowingNames(name, page);
  if (next === undefined || !candidates.includes(next)) return [];
  // After a dash, or on the next line of a booking, comes the title of the show.
  const isListed =
    next.line === name.line
      ? /[+,/·•]/.test(next.separator ?? '')
      : isRecognized(next.line);
  return isListed && !isVenueLike(next.tokens, page)
    ? [next, ...listConsecutiveNames(next, candidates, page)]
    : [];
}

export function readPrintedLineup(
  headliner: Choice,
  venue: Choice | undefined,
  page: Page,
): Mention[] {
  const takenKeys = [headliner, venue].map(choice =>
    joinKeys(choice?.name.tokens ?? []),
  );
  const candidates = page.names.filter(
    ({kind, cue, nextCue, tokens, line}) =>
      kind === 'unknown' &&
      !['party', 'address', 'at', 'venueLabel'].includes(cue ?? '') &&
      nextCue !== 'presents' &&
      line.confidence >= MIN_SUPPORT_CONFIDENCE &&
      !takenKeys.includes(joinKeys(tokens)),
  );
  const consecutiveNames = listConsecutiveNames(
    headliner.name,
    candidates,
    page,
  );
  const isFestival = page.names.some(({kind}) => kind === 'festival');
  const headlinerRows = page.names
    .filter(({tokens}) => joinKeys(tokens) === takenKeys[0])
    .map(({line}) => line.rowIndex);
  const isSupport = (name: PrintedName): boolean => {
    const {line, cue, tokens, text} = name;
    if (consecutiveNames.includes(name)) return true;
    if (isRecognized(line))
      return (
        cue === 'support' || isFestival || page.knownNames.isArtist(tokens)
      );
    // A booking also advertises other artists, and says "pay with Visa".
    return (
      cue === 'support' &&
      !/^\p{Ll}/u.test(text) &&
      (/support|guest/i.test(line.text) ||
        headlinerRows.some(row => [0, 1, 2].includes(line.rowIndex - row)))
    );
  };
  const headlineParts = [
    headliner.name,
    ...consecutiveNames.filter(
      ({line, separator}) => line === headliner.name.line && separator === ',',
    ),
  ];
  // One comma between unknown names is more often inside one name: "Crosby, Stills & Nash".
  const isOneName =
    headlineParts.length === 2 &&
    headlineParts.every(({tokens}) => !page.knownNames.isArtist(tokens));
  const wholeName = {
    ...headliner.name,
    tokens: headlineParts.flatMap(({tokens}) => tokens),
  };
  return [
    toArtistMention(
      isOneName ? {name: wholeName, isEvident: false} : headliner,
      'headliner',
      page,
    ),
    ...difference(candidates, isOneName ? headlineParts : [])
      .filter(isSupport)
      .map(name => {
        const isEvident =
          name.cue === 'support' ||
          name.separator === '+' ||
          page.knownNames.isArtist(name.tokens);
        return toArtistMention({name, isEvident}, 'support', page);
      }),
  ];
}
