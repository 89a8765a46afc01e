import {format, parseISO} from 'date-fns';
import {compact} from 'es-toolkit';
import sharp from 'sharp';
import {
  CROWD_VIEW_BOX,
  generateArtwork,
  generateCrowdPath,
  getInitials,
} from '@stublight/domain/artwork';
import {
  hasKnownDay,
  parsePartialDate,
} from '@stublight/domain/concerts/concertSchedule';
import type {DatePrecision} from '@stublight/domain/records/recordTypes';
import type {SharedTicket} from '@stublight/domain/sharing/sharingSchemas';
import {renderTemplate} from '../http/renderTemplate';

const MAX_NAMED_ARTIST_COUNT = 2;
const BEAM_COUNT = 6;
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

function renderArtworkSvg(
  name: string,
  size: {width: number; height: number},
): string {
  return renderTemplate('sharing/artwork', {
    ...size,
    ...generateArtwork(name, BEAM_COUNT),
    crowdPath: generateCrowdPath(name),
    crowdViewBox: CROWD_VIEW_BOX,
  });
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
    artworkSvg: renderArtworkSvg(ticket.title, BANNER_SIZE),
    venueText,
    dateValues,
    lineup:
      otherArtistNames.length > MAX_NAMED_ARTIST_COUNT
        ? ticket.artistNames
        : [],
    tracks: ticket.playlist.map(track => ({
      ...track,
      initials: getInitials(track.artistName),
      artwork: generateArtwork(track.artistName, BEAM_COUNT),
    })),
    linkPreview: {
      title: `${ticket.title} at ${ticket.venue.name}`,
      description: `${dateValues.map(({value}) => value).join(' ')} · ${venueText}`,
      imageUrl: ticket.imageUrl ?? `${context.pageUrl}/artwork.jpg`,
    },
  });
}

/** Link previews take no SVG. */
export function renderArtworkJpeg(name: string): Promise<Buffer> {
  return sharp(Buffer.from(renderArtworkSvg(name, LINK_PREVIEW_SIZE)))
    .jpeg({quality: 90})
    .toBuffer();
}
