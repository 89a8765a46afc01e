import type {Database} from '@nozbe/watermelondb';
import type {Pool} from 'pg';
import {NIL as NIL_UUID} from 'uuid';
import {
  MAX_SCAN_BYTES,
  MAX_SCAN_PIXELS,
  type Extraction,
  type TicketExtraction,
} from '@stublight/domain/assistant/extractionSchemas';
import {needsJpegCopy} from '@stublight/domain/assistant/ticketFormats';
import {toPartialDate} from '@stublight/domain/concerts/concertSchedule';
import {getDeviceTimezone, toEpochMs} from '@stublight/domain/time/timezones';
import type {ConcertFacts} from '../server/src/assistant/AssistantProvider';
import {createBuiltInProvider} from '../server/src/assistant/builtIn/createBuiltInProvider';
import {
  buildExtraction,
  describesConcert,
} from '../server/src/assistant/extraction/buildExtraction';
import {extractTicket} from '../server/src/assistant/tickets/extractTicket';
import {resizeToJpeg} from '../server/src/files/resizeToJpeg';
import {selectConcerts} from '../src/database/queries/concertQueries';
import {answerHistoryQuery} from '../src/features/chat/answers/answerHistoryQuery';
import {removeEmphasis} from '../src/features/chat/answers/emphasis';
import {selectDiaryNames} from '../src/features/chat/queries/selectDiaryNames';
import {createFormatters} from '../src/i18n/createFormatters';

export interface PlainAnswer {
  text: string;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, in the order of the cards. */
  citedDates: string[];
}

export interface HeadlessAssistant {
  /** An input that describes no concert gives no values. */
  extractFromText(text: string): Promise<Extraction>;
  extractFromFile(bytes: Buffer): Promise<TicketExtraction>;
  answerQuestion(database: Database, question: string): Promise<PlainAnswer>;
}

const PHONE_JPEG_QUALITY = 80;

/** Returns the bytes that the app would upload for a file. */
async function prepareUpload(bytes: Buffer): Promise<Buffer> {
  if (needsJpegCopy(bytes, bytes.length))
    return resizeToJpeg(bytes, {
      maxSidePixels: MAX_SCAN_PIXELS,
      quality: PHONE_JPEG_QUALITY,
    });
  if (bytes.length > MAX_SCAN_BYTES)
    throw new Error(
      `byteCount ${bytes.length} exceeds MAX_SCAN_BYTES ${MAX_SCAN_BYTES}`,
    );
  return bytes;
}

function keepIfConcert(extraction: TicketExtraction): TicketExtraction {
  return describesConcert(extraction)
    ? extraction
    : {values: {}, uncertainFields: []};
}

/** The built-in provider and the app's answer code, without HTTP, a catalogue or a synced diary. */
export function createHeadlessAssistant(
  pool: Pool,
  today: string,
  {timezone = getDeviceTimezone(), locale = 'en-GB'} = {},
): HeadlessAssistant {
  const provider = createBuiltInProvider(pool);
  const context = {userId: NIL_UUID, today, timezone, locale};
  const formatters = createFormatters({locale, uses24HourClock: true});
  const nowMs = toEpochMs(
    {localDate: today, localTime: '12:00'},
    getDeviceTimezone(),
  );

  const resolveFacts = (facts: ConcertFacts): Promise<Extraction> =>
    buildExtraction(pool, facts, context);

  return {
    extractFromText: text =>
      provider
        .readDescription(text, context)
        .then(resolveFacts)
        .then(keepIfConcert),

    extractFromFile: async bytes =>
      extractTicket(await prepareUpload(bytes), {
        ...context,
        provider,
        resolveFacts,
      }).then(keepIfConcert),

    answerQuestion: async (database, question) => {
      const diaryNames = await selectDiaryNames(database, question);
      const query = await provider.readQuestion({
        question,
        today,
        locale,
        diaryNames,
        previousQuestions: [],
      });
      const {text, citedConcertIds: ids} = await answerHistoryQuery(query, {
        database,
        formatters,
        nowMs,
      });
      const concerts = await selectConcerts(database, {filter: {ids}}, nowMs);
      return {
        text: removeEmphasis(text),
        citedDates: ids.flatMap(id =>
          concerts.filter(concert => concert.id === id).map(toPartialDate),
        ),
      };
    },
  };
}
