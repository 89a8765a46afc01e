import type {Database} from '@nozbe/watermelondb';
import type {Pool} from 'pg';
import {NIL as NIL_UUID} from 'uuid';
import type {Extraction} from '@stublight/domain/assistant/extractionSchemas';
import {toPartialDate} from '@stublight/domain/concerts/concertSchedule';
import {getDeviceTimezone, toEpochMs} from '@stublight/domain/time/timezones';
import type {ConcertFacts} from '../server/src/assistant/AssistantProvider';
import {createBuiltInProvider} from '../server/src/assistant/builtIn/createBuiltInProvider';
import {
  buildExtraction,
  describesConcert,
} from '../server/src/assistant/extraction/buildExtraction';
import {decodeScanImage} from '../server/src/assistant/extraction/decodeScanImage';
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
  extractFromImage(bytes: Buffer): Promise<Extraction>;
  answerQuestion(database: Database, question: string): Promise<PlainAnswer>;
}

/** The built-in provider and the app's answer code, without HTTP, a catalogue or a synced diary. */
export function createHeadlessAssistant(
  pool: Pool,
  today: string,
): HeadlessAssistant {
  const provider = createBuiltInProvider(pool);
  const context = {userId: NIL_UUID, today};
  const formatters = createFormatters({locale: 'en-GB', uses24HourClock: true});
  const nowMs = toEpochMs(
    {localDate: today, localTime: '12:00'},
    getDeviceTimezone(),
  );

  async function toExtraction(facts: ConcertFacts): Promise<Extraction> {
    const extraction = await buildExtraction(pool, facts, context);
    return describesConcert(extraction)
      ? extraction
      : {values: {}, uncertainFields: []};
  }

  return {
    extractFromText: async text =>
      toExtraction(await provider.readDescription(text, context)),

    extractFromImage: async bytes =>
      toExtraction(
        await provider.readImage(await decodeScanImage(bytes), context),
      ),

    answerQuestion: async (database, question) => {
      const diaryNames = await selectDiaryNames(database, question);
      const query = await provider.readQuestion({
        question,
        today,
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
