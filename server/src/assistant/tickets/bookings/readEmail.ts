import {compact, partition} from 'es-toolkit';
import {convert, type HtmlToTextOptions} from 'html-to-text';
import PostalMime, {type Attachment, type Email} from 'postal-mime';
import {MAX_BOOKING_TEXT_LENGTH} from '@stublight/domain/assistant/extractionSchemas';
import {detectBookingFormat} from '@stublight/domain/assistant/ticketFormats';
import {detectFileFormat} from '@stublight/domain/attachments/fileFormats';
import {HttpError} from '../../../http/HttpError';
import {layOutEmail} from '../layOutEmail';
import type {Booking, BookingFile} from './Booking';

type BookingReader = (file: BookingFile) => Promise<Booking>;

const MAX_PART_COUNT = 50;
const ENCRYPTED_TYPE_PATTERN =
  /multipart\/encrypted|pkcs7-mime(?!.*signed-data)/is;

/** A table row becomes a line, with a tab after each cell. */
const HTML_OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: {maxDepth: 200},
  selectors: [
    {selector: 'a', options: {ignoreHref: true}},
    ...['img', 'hr', 'title'].map(selector => ({selector, format: 'skip'})),
    ...['tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(selector => ({
      selector,
      format: 'block',
    })),
    ...['td', 'th'].map(selector => ({
      selector,
      format: 'inlineSurround',
      options: {prefix: '', suffix: '\t'},
    })),
  ],
};

function formatMessage({subject, from, to, date, html, text}: Email): string {
  return compact([
    from?.name && `From: ${from.name}`,
    to?.[0]?.name && `To: ${to[0].name}`,
    date && `Sent: ${date.slice(0, 'YYYY-MM-DD'.length)}`,
    subject && `Subject: ${subject}\n`,
    html ? convert(html, HTML_OPTIONS) : text,
  ])
    .join('\n')
    .slice(0, MAX_BOOKING_TEXT_LENGTH);
}

/** An image inside the message is a logo or an advert, unless it is named as the ticket's code. */
function isTicketImage({
  disposition,
  related,
  filename,
  contentId,
}: Attachment): boolean {
  return (
    (disposition === 'attachment' && !related) ||
    /qr|barcode/i.test(`${filename} ${contentId}`)
  );
}

async function readPart(
  part: Attachment,
  timezone: string,
  readBooking: BookingReader,
): Promise<Booking> {
  const bytes = new Uint8Array(part.content as ArrayBuffer);
  const format = detectBookingFormat(bytes);
  const extension = detectFileFormat(bytes)?.extension;
  const isTicket =
    extension === 'pdf' || (extension !== undefined && isTicketImage(part));
  const unread: Booking = {
    pages: [],
    attachments: isTicket
      ? [{fileName: part.filename ?? `ticket.${extension}`, bytes}]
      : [],
  };
  if (format === undefined || format === 'email') return unread;
  // A locked or damaged part is still a ticket, and the message can name the concert.
  const booking = await readBooking({format, bytes, timezone}).catch(
    () => unread,
  );
  return isTicket ? {...booking, attachments: unread.attachments} : booking;
}

/** `readBooking` reads each attached PDF, pass or calendar file. */
export async function readEmail(
  {bytes, timezone}: BookingFile,
  readBooking: BookingReader,
): Promise<Booking> {
  const email = await PostalMime.parse(bytes);
  const contentType = email.headers.find(({key}) => key === 'content-type');
  if (ENCRYPTED_TYPE_PATTERN.test(contentType?.value ?? ''))
    throw new HttpError(422, 'encrypted_file', 'The email is encrypted');

  const [[forwarded], parts] = partition(
    email.attachments.slice(0, MAX_PART_COUNT),
    ({mimeType}) => mimeType === 'message/rfc822',
  );
  if (forwarded) {
    const forwardedBytes = new Uint8Array(forwarded.content as ArrayBuffer);
    return readBooking({format: 'email', bytes: forwardedBytes, timezone});
  }
  const bookings: Booking[] = [];
  for (const part of parts)
    bookings.push(await readPart(part, timezone, readBooking));
  return {
    ...bookings.find(({startAtMs}) => startAtMs !== undefined),
    pages: [
      layOutEmail(formatMessage(email)),
      ...bookings.flatMap(({pages}) => pages.slice(0, 1)),
    ],
    attachments: bookings.flatMap(({attachments}) => attachments),
  };
}
