import {union} from 'es-toolkit';
import type {TicketExtraction} from '@stublight/domain/assistant/extractionSchemas';
import {detectBookingFormat} from '@stublight/domain/assistant/ticketFormats';
import {HttpError} from '../../http/HttpError';
import type {ConcertFacts} from '../AssistantProvider';
import type {DraftContext} from '../extraction/buildExtraction';
import {applyUtcTimes} from './applyUtcTimes';
import type {Booking} from './bookings/Booking';
import {decodeScanImage} from './decodeScanImage';
import {mergeFacts} from './mergeFacts';
import {runReaderTask} from './runReaderTask';

const MAX_READ_PAGE_COUNT = 3;

/** Reads an image, or the first page of a PDF as one. */
async function readImageFacts(
  bytes: Uint8Array,
  context: DraftContext,
): Promise<ConcertFacts> {
  const jpeg =
    detectBookingFormat(bytes) === 'pdf'
      ? await runReaderTask('renderFirstPage', bytes, context.signal)
      : await decodeScanImage(Buffer.from(bytes));
  return context.provider.readImage(jpeg, context);
}

/** Reads the text of `booking`, and then `image` if the text lacks the artist or the date. */
async function readBookingFacts(
  {pages, startAtMs}: Booking,
  image: Uint8Array | undefined,
  context: DraftContext,
): Promise<ConcertFacts[]> {
  const textFacts = await Promise.all(
    pages
      .filter(boxes => boxes.length > 0)
      .slice(0, MAX_READ_PAGE_COUNT)
      .map(boxes => context.provider.readBooking(boxes, context)),
  );
  // A page without a date is a cover note or the terms, whose headings look like names.
  const datedFacts = textFacts.filter(
    ({date}) => date !== null || startAtMs !== undefined,
  );
  if (datedFacts.some(({artists}) => artists.length > 0)) return datedFacts;
  if (image === undefined) return textFacts;
  try {
    return [await readImageFacts(image, context), ...datedFacts];
  } catch (error) {
    // An email's attachment can be locked or damaged.
    const isUnreadable =
      error instanceof HttpError && [415, 422].includes(error.statusCode);
    if (isUnreadable && textFacts.length > 0) return textFacts;
    throw error;
  }
}

/** Reads an image, a PDF, an email, a Wallet pass or a calendar file. */
export async function extractTicket(
  bytes: Buffer,
  context: DraftContext,
): Promise<TicketExtraction> {
  const {timezone, signal} = context;
  const format = detectBookingFormat(bytes);
  const booking: Booking = format
    ? await runReaderTask('readBookingFile', {format, bytes, timezone}, signal)
    : {pages: [], attachments: []};
  const imagesByFormat = {
    image: bytes,
    pdf: bytes,
    email: booking.attachments[0]?.bytes,
    pass: undefined,
    calendar: undefined,
  };
  const allFacts = await readBookingFacts(
    booking,
    imagesByFormat[format ?? 'image'],
    context,
  );
  if (allFacts.length === 0) return {values: {}, uncertainFields: []};

  const facts = allFacts.reduce(mergeFacts);
  const {values, uncertainFields} = applyUtcTimes(
    await context.resolveFacts(facts),
    booking,
    context,
  );
  return {
    values,
    uncertainFields: booking.hasOtherEvents
      ? union(uncertainFields, ['lineup', 'venue', 'date'] as const).filter(
          field => field in values,
        )
      : uncertainFields,
    printedText: facts.printedText,
    attachments: booking.attachments.map(attachment => ({
      fileName: attachment.fileName,
      base64: Buffer.from(attachment.bytes).toString('base64'),
    })),
  };
}
