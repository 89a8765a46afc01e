import {minBy} from 'es-toolkit';
import {markUncertain, readName, type Mention} from '../concerts/mentions';
import {readVenue} from '../concerts/placeMentions';
import {
  chooseHeadlinerAndVenue,
  listFollowingNames,
  type Page,
} from './chooseHeadlinerAndVenue';
import {isRecognized} from './printedLines';
import {findCityTokens, type PrintedName} from './printedNames';
import {readPrintedLineup} from './readPrintedLineup';

/** In a booking, a city or a title further from the event is the buyer's, the seller's or an advert's. */
const MAX_ROW_DISTANCE = 3;

/** Reads the city nearest to the venue, and the state or country after it. */
function readCity(
  venue: PrintedName | undefined,
  headliner: PrintedName | undefined,
  page: Page,
): Mention[] {
  const {knownNames} = page;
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
        (getDistance(name) <= MAX_ROW_DISTANCE ||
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
  return [
    ...markUncertain(readName('city', cityTokens, page), city.isGuess),
    ...readName('area', areaTokens ?? [], page),
  ];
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
  const titleMentions = page.names.flatMap(name => {
    const {kind, tokens, line, cue} = name;
    const isTitle =
      kind === 'festival' || (kind === 'tour' && tokens.length > 1);
    const isOfEvent =
      isRecognized(line) ||
      eventRows.some(row => Math.abs(line.rowIndex - row) <= MAX_ROW_DISTANCE);
    return isTitle && isOfEvent && cue !== 'party'
      ? markUncertain(readName(kind, tokens, page), name.isGuess)
      : [];
  });
  return [
    ...(headliner ? readPrintedLineup(headliner, venue, page) : []),
    ...readCity(venue?.name, headliner?.name, page),
    ...venueMentions,
    ...titleMentions,
  ];
}
