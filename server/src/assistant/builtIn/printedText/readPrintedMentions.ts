import {minBy} from 'es-toolkit';
import {formatName, type Mention, type MentionRole} from '../concerts/mentions';
import {isVenueLike, readVenue} from '../concerts/placeMentions';
import {joinKeys} from '../text/sentence';
import {
  chooseHeadlinerAndVenue,
  listFollowingNames,
  type Choice,
  type Page,
} from './chooseHeadlinerAndVenue';
import {isRecognized} from './printedLines';
import {findCityTokens, type PrintedName} from './printedNames';

/** In a booking, a city further from the venue is the buyer's or the seller's. */
const MAX_ADDRESS_ROW_COUNT = 3;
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

/** Returns the names that run on from `name` without a gap, as the acts on a bill do. */
function listBilledNames(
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
    ? [next, ...listBilledNames(next, candidates, page)]
    : [];
}

function readLineup(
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
  const billedNames = listBilledNames(headliner.name, candidates, page);
  const isFestival = page.names.some(({kind}) => kind === 'festival');
  const headlinerRows = page.names
    .filter(({tokens}) => joinKeys(tokens) === takenKeys[0])
    .map(({line}) => line.rowIndex);
  const isSupport = (name: PrintedName): boolean => {
    const {line, cue, tokens, text} = name;
    if (billedNames.includes(name)) return true;
    if (isRecognized(line))
      return (
        cue === 'support' ||
        isFestival ||
        page.knownNames.findArtist(tokens) !== undefined
      );
    // A booking also advertises other artists, and says "pay with Visa".
    return (
      cue === 'support' &&
      !/^\p{Ll}/u.test(text) &&
      (/support|guest/i.test(line.text) ||
        headlinerRows.some(row => [0, 1, 2].includes(line.rowIndex - row)))
    );
  };
  return [
    toArtistMention(headliner, 'headliner', page),
    ...candidates.filter(isSupport).map(name => {
      const isEvident =
        name.cue === 'support' ||
        name.separator === '+' ||
        page.knownNames.findArtist(name.tokens) !== undefined;
      return toArtistMention({name, isEvident}, 'support', page);
    }),
  ];
}

/** Reads the city nearest to the venue, and the state or country after it. */
function readCity(
  venue: PrintedName | undefined,
  headliner: PrintedName | undefined,
  page: Page,
): Mention[] {
  const {sentence, knownNames} = page;
  const anchorRow = (venue?.line ?? page.dateLine)?.rowIndex ?? 0;
  const getDistance = ({line}: PrintedName): number =>
    Math.abs(line.rowIndex - anchorRow - 0.25);
  const otherNames = page.names.filter(
    name =>
      name !== headliner &&
      name !== venue &&
      name.cue !== 'party' &&
      name.cue !== 'support',
  );
  const largeCity = minBy(
    otherNames.filter(
      name =>
        name.kind === 'city' &&
        (getDistance(name) <= MAX_ADDRESS_ROW_COUNT ||
          (isRecognized(name.line) && !name.isGuess)) &&
        // A short code on a stub can spell some city.
        (name.text.length > 4 ||
          name.separator !== undefined ||
          !isRecognized(name.line)),
    ),
    getDistance,
  );
  const city =
    largeCity ??
    otherNames.find(
      name =>
        venue !== undefined &&
        knownNames.findCity(name.tokens) !== undefined &&
        listFollowingNames(venue, page).includes(name) &&
        (name.line === venue.line ||
          listFollowingNames(name, page)[0]?.kind === 'area'),
    );
  if (city === undefined) return [];

  const cityTokens = largeCity
    ? findCityTokens(city.tokens, page)
    : city.tokens;
  const [nextName] = listFollowingNames(city, page);
  const areaTokens = [
    city.tokens.slice(cityTokens.length, cityTokens.length + 1),
    nextName?.tokens ?? [],
    nextName?.line === city.line ? nextName.tokens.slice(0, 1) : [],
  ].find(tokens => tokens.length > 0 && knownNames.isArea(tokens));
  const mentions: Mention[] = [
    {
      role: 'city',
      name: formatName(sentence, cityTokens),
      isUncertain: city.isGuess,
    },
  ];
  if (areaTokens)
    mentions.push({role: 'area', name: formatName(sentence, areaTokens)});
  return mentions;
}

/** Gives each name on the page its role, or none. */
export function readPrintedMentions(page: Page): Mention[] {
  const {headliner, venue} = chooseHeadlinerAndVenue(page);
  const venueMentions = venue
    ? readVenue(venue.name.tokens, page).map(mention =>
        mention.role === 'venue'
          ? {...mention, isUncertain: !venue.isEvident || venue.name.isGuess}
          : mention,
      )
    : [];
  const eventRows = [headliner?.name.line, page.dateLine].map(
    line => line?.rowIndex ?? 0,
  );
  const titleMentions = page.names.flatMap(
    ({kind, tokens, isGuess, line, cue}): Mention[] => {
      const isTitle =
        kind === 'festival' || (kind === 'tour' && tokens.length > 1);
      const isOfEvent =
        isRecognized(line) ||
        eventRows.some(
          row => Math.abs(line.rowIndex - row) <= MAX_ADDRESS_ROW_COUNT,
        );
      return isTitle && isOfEvent && cue !== 'party'
        ? [
            {
              role: kind,
              name: formatName(page.sentence, tokens),
              isUncertain: isGuess,
            },
          ]
        : [];
    },
  );
  return [
    ...(headliner ? readLineup(headliner, venue, page) : []),
    ...readCity(venue?.name, headliner?.name, page),
    ...venueMentions,
    ...titleMentions,
  ];
}
