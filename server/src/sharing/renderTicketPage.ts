import {format, parseISO} from 'date-fns';
import {compact} from 'es-toolkit';
import {formatArtworkSvg} from '@stublight/domain/artwork/formatArtworkSvg';
import {
  generateArtwork,
  getArtworkPalette,
  type ArtworkSeed,
} from '@stublight/domain/artwork/generateArtwork';
import {
  hasKnownDay,
  parsePartialDate,
} from '@stublight/domain/concerts/concertSchedule';
import {
  formatVenueAndCity,
  formatVenueLabel,
} from '@stublight/domain/concerts/venueLabels';
import type {DatePrecision} from '@stublight/domain/records/recordTypes';
import {getFestivalName} from '@stublight/domain/sharing/sharedTicketInput';
import type {SharedTicket} from '@stublight/domain/sharing/sharingSchemas';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {renderTemplate} from '../http/renderTemplate';
import {convertSvgToJpeg} from './convertSvgToJpeg';

const MAX_NAMED_ARTIST_COUNT = 2;
const THUMBNAIL_SIZE = {width: 40, height: 40};
const BANNER_SIZE = {width: 400, height: 190};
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
  theme: 'dark' | 'light' | undefined;
  /** Permits the style element that holds the ticket's palette. */
  styleNonce: string;
}

function getTicketSeed(ticket: SharedTicket): ArtworkSeed {
  const year =
    getFestivalName(ticket) === null ? undefined : getLocalYear(ticket.date);
  return {name: ticket.title, year};
}

function renderThumbnailSvg(name: string): string {
  return formatArtworkSvg(generateArtwork({name}), THUMBNAIL_SIZE);
}

function formatOtherArtists(names: string[]): string {
  if (names.length === 0) return '';
  const text = `with ${names.slice(0, MAX_NAMED_ARTIST_COUNT).join(', ')}`;
  const unnamedCount = names.length - MAX_NAMED_ARTIST_COUNT;
  return unnamedCount > 0 ? `${text} and\u00a0${unnamedCount}\u00a0more` : text;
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
  const concert = {festivalName: ticket.title, venue: ticket.venue};
  const venueText = formatVenueAndCity(concert);
  const dateValues = buildDateValues(ticket);
  return renderTemplate('sharing/ticket', {
    ...context,
    title: ticket.title,
    subtitle: compact([
      ticket.tourName,
      formatOtherArtists(otherArtistNames),
    ]).join(' · '),
    isCancelled: ticket.isCancelled,
    palette: getArtworkPalette(getTicketSeed(ticket)),
    imageUrl: ticket.imageUrl,
    artworkSvg: formatArtworkSvg(
      generateArtwork(getTicketSeed(ticket)),
      BANNER_SIZE,
    ),
    venueText,
    dateValues,
    lineup:
      otherArtistNames.length === 0
        ? []
        : ticket.artistNames.map(name => ({
            name,
            artworkSvg: renderThumbnailSvg(name),
          })),
    tracks: ticket.playlist.map(track => ({
      ...track,
      artworkSvg: renderThumbnailSvg(track.artistName),
    })),
    linkPreview: {
      title: `${ticket.isCancelled ? 'Cancelled: ' : ''}${ticket.title} at ${formatVenueLabel(concert)}`,
      description: `${dateValues.map(({value}) => value).join(' ')} · ${venueText}`,
      imageUrl: ticket.imageUrl ?? `${context.pageUrl}/artwork.jpg`,
    },
  });
}

/** Link previews take no SVG. */
export function renderArtworkJpeg(ticket: SharedTicket): Promise<Buffer> {
  const svg = formatArtworkSvg(
    generateArtwork(getTicketSeed(ticket)),
    LINK_PREVIEW_SIZE,
  );
  return convertSvgToJpeg(svg);
}
