import type {Database} from '@nozbe/watermelondb';
import {uniq} from 'es-toolkit';
import {generateArtwork} from '@stublight/domain/artwork/generateArtwork';
import {
  getArtworkSeed,
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {getCountdownWindow} from '@stublight/domain/reminders/countdownWindow';
import {
  SNAPSHOT_VERSION,
  type DiarySnapshot,
  type SnapshotConcert,
} from '@stublight/domain/widgets/diarySnapshot';
import {formatConcertStart} from '../../../components/concerts/formatConcertStart';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectCurrentConcerts} from '../../../database/queries/selectCurrentConcerts';
import type {Formatters} from '../../../i18n/createFormatters';
import {i18n} from '../../../i18n/i18n';
import {getConcertUrl} from '../../deepLinks/deepLinkUrls';

const MAX_CURRENT_CONCERT_COUNT = 20;
/** Each name multiplies Siri's phrases, of which an app may have 1,000. */
const MAX_PAST_CONCERT_COUNT = 150;

function formatSpokenText(
  concert: ResolvedConcert,
  {formatDate, formatStartTime}: Formatters,
): string {
  const time = formatStartTime(concert);
  return i18n.t(time === null ? 'spoken.date' : 'spoken.dateAndTime', {
    ns: 'widgets',
    title: getConcertTitle(concert),
    venue: concert.venue.name,
    weekday: formatDate(concert.localDate, 'weekday'),
    date: formatDate(concert.localDate, 'long'),
    time,
  });
}

function toSnapshotConcert(
  concert: ResolvedConcert,
  formatters: Formatters,
): SnapshotConcert {
  return {
    url: getConcertUrl(concert.id),
    title: getConcertTitle(concert),
    venueName: concert.venue.name,
    dateText: formatConcertStart(concert, formatters),
    spokenText: formatSpokenText(concert, formatters),
    startAt: concert.startAt,
    localDate: concert.localDate,
    timezone: concert.timezone,
    artwork: generateArtwork(getArtworkSeed(concert)),
    ...getCountdownWindow(concert),
  };
}

export async function selectDiarySnapshot(
  database: Database,
  formatters: Formatters,
  nowMs: number,
): Promise<DiarySnapshot> {
  const [currentConcerts, pastConcerts] = await Promise.all([
    selectCurrentConcerts(database, MAX_CURRENT_CONCERT_COUNT, nowMs),
    selectConcerts(
      database,
      {filter: {maxStartAt: nowMs}, limit: MAX_PAST_CONCERT_COUNT},
      nowMs,
    ),
  ]);
  return {
    version: SNAPSHOT_VERSION,
    concerts: currentConcerts.map(concert =>
      toSnapshotConcert(concert, formatters),
    ),
    concertNames: uniq(
      [...currentConcerts, ...pastConcerts].map(getConcertTitle),
    ),
  };
}
