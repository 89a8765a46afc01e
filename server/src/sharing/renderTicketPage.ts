import {format, parseISO} from 'date-fns';
import {compact} from 'es-toolkit';
import type {ArtworkShape} from '@stublight/domain/artwork/families';
import {formatArtworkSvg} from '@stublight/domain/artwork/formatArtworkSvg';
import {generateArtwork} from '@stublight/domain/artwork/generateArtwork';
import {
  hasKnownDay,
  parsePartialDate,
} from '@stublight/domain/concerts/concertSchedule';
import type {DatePrecision} from '@stublight/domain/records/recordTypes';
import type {SharedTicket} from '@stublight/domain/sharing/sharingSchemas';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {renderTemplate} from '../http/renderTemplate';
import {convertSvgToJpeg} from './convertSvgToJpeg';

const MAX_NAMED_ARTIST_COUNT = 2;
const THUMBNAIL_SIZE = {width: 40, height: 40};
const BANNER_SIZE = {width: 400, height: 310};
const LINK_PREVIEW_SIZE = {width: 1200, height: 630};

const DATE_FORMATS: Record<DatePrecision, string> = {
  year: 'yyyy',
  month: 'MMMM yyyy',
  day: 'd MMM yyyy',
  time: 'd MMM yyyy',
};

interface PageContext {
  pageUrl: string;
  token: string;
  isEmbedded: boolean;
}

/** A title that is not the headliner's name is a festival's. */
function generateTicketArtwork({
  title,
  artistNames,
  date,
}: SharedTicket): ArtworkShape[] {
  const year = title === artistNames[0] ? undefined : getLocalYear(date);
  return generateArtwork({name: title, year});
}

function formatOtherArtists(names: string[]): string {
  if (names.length === 0) return '';
  const text = `with ${names.slice(0, MAX_NAMED_ARTIST_COUNT).join(', ')}`;
  const unnamedCount = names.length - MAX_NAMED_ARTIST_COUNT;
  return unnamedCount > 0 ? `${text} and ${unnamedCount} more` : text;
}

/** Leaves out the parts that are unknown. */
function buildDateValues({
  date,
  startTime,
}: SharedTicket): {label: string; value: string}[] {
  const concertDate = parsePartialDate(date);
  const calendarDate = parseISO(concertDate.localDate);
  return compact([
    hasKnownDay(concertDate) && {
      label: 'Day',
      value: format(calendarDate, 'EEE'),
    },
    {
      label: 'Date',
      value: format(calendarDate, DATE_FORMATS[concertDate.datePrecision]),
    },
    startTime !== null && {label: 'Time', value: startTime},
  ]);
}

export function renderTicketPage(
  ticket: SharedTicket,
  context: PageContext,
): string {
  const otherArtistNames = ticket.artistNames.filter(
    name => name !== ticket.title,
  );
  const venueText = compact([ticket.venue.name, ticket.venue.city]).join(', ');
  const dateValues = buildDateValues(ticket);
  return renderTemplate('sharing/ticket', {
    ...context,
    title: ticket.title,
    subtitle: compact([
      ticket.tourName,
      formatOtherArtists(otherArtistNames),
    ]).join(' · '),
    imageUrl: ticket.imageUrl,
    artworkSvg: formatArtworkSvg(generateTicketArtwork(ticket), BANNER_SIZE),
    venueText,
    dateValues,
    lineup:
      otherArtistNames.length > MAX_NAMED_ARTIST_COUNT
        ? ticket.artistNames
        : [],
    tracks: ticket.playlist.map(track => ({
      ...track,
      artworkSvg: formatArtworkSvg(
        generateArtwork({name: track.artistName}),
        THUMBNAIL_SIZE,
      ),
    })),
    linkPreview: {
      title: `${ticket.title} at ${ticket.venue.name}`,
      description: `${dateValues.map(({value}) => value).join(' ')} · ${venueText}`,
      imageUrl: ticket.imageUrl ?? `${context.pageUrl}/artwork.jpg`,
    },
  });
}

/** Link previews take no SVG. */
export function renderArtworkJpeg(ticket: SharedTicket): Promise<Buffer> {
  const svg = formatArtworkSvg(
    generateTicketArtwork(ticket),
    LINK_PREVIEW_SIZE,
  );
  return convertSvgToJpeg(svg);
}
