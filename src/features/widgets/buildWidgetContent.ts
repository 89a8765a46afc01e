import {millisecondsInHour} from 'date-fns/constants';
import {upperFirst} from 'es-toolkit';
import type {ArtworkShape} from '@stublight/domain/artwork/families';
import {
  findCurrentConcert,
  type DiarySnapshot,
  type SnapshotConcert,
} from '@stublight/domain/widgets/diarySnapshot';
import {
  countDaysUntil,
  formatDaysUntil,
} from '../../components/concerts/formatTimeUntil';
import {i18n} from '../../i18n/i18n';
import {ADD_CONCERT_URL} from '../deepLinks/deepLinkUrls';

export interface WidgetContent {
  url: string;
  label: string;
  title: string;
  details: string[];
  countdown: string;
  artwork?: ArtworkShape[];
}

const t = i18n.getFixedT(null, 'widgets');

/** Android redraws a widget every 30 minutes at best, so the text names no minutes. */
function formatCountdown(concert: SnapshotConcert, nowMs: number): string {
  const {countdownStartAt, startAt} = concert;
  if (countdownStartAt === null || nowMs < countdownStartAt)
    return upperFirst(formatDaysUntil(countDaysUntil(concert, nowMs)));
  if (nowMs >= startAt) return t('countdown.underWay');
  const hours = (startAt - nowMs) / millisecondsInHour;
  return hours < 1
    ? t('countdown.soon')
    : t('countdown.hours', {count: Math.round(hours)});
}

/** Returns what the Android widget shows at `nowMs`. */
export function buildWidgetContent(
  snapshot: DiarySnapshot,
  nowMs: number,
): WidgetContent {
  const concert = findCurrentConcert(snapshot, nowMs);
  if (concert === undefined) {
    return {
      url: ADD_CONCERT_URL,
      label: i18n.t('appName'),
      title: t('empty.title'),
      details: [],
      countdown: t('empty.action'),
    };
  }
  return {
    url: concert.url,
    label: t('nextShow'),
    title: concert.title,
    details: [concert.venueName, concert.dateText],
    countdown: formatCountdown(concert, nowMs),
    artwork: concert.artwork,
  };
}
