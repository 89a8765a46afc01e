import {compact} from 'es-toolkit';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {i18n} from '../../i18n/i18n';

const MAX_NAMED_ARTIST_COUNT = 2;

/** Returns "Romance Tour · with Wunderhorse", or as much of it as applies. */
export function formatConcertSubtitle({
  festivalName,
  tourName,
  lineup,
}: ResolvedConcert): string {
  const otherEntries = festivalName ? lineup : lineup.slice(1);
  const names = otherEntries
    .slice(0, MAX_NAMED_ARTIST_COUNT)
    .map(entry => entry.artist.name)
    .join(', ');
  const count = Math.max(0, otherEntries.length - MAX_NAMED_ARTIST_COUNT);
  return compact([
    tourName,
    names && i18n.t('withArtists', {ns: 'concertDetail', names, count}),
  ]).join(' · ');
}
