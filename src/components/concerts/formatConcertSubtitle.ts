import {compact} from 'es-toolkit';
import {getFestivalLineup} from '@stublight/domain/concerts/festivalEditions';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {i18n} from '../../i18n/i18n';

const MAX_NAMED_ARTIST_COUNT = 2;

/** Returns "with Wunderhorse", or no text if the title names the only artist. */
export function formatOtherArtists(concert: ResolvedConcert): string {
  const otherEntries = concert.festivalName
    ? getFestivalLineup(concert)
    : concert.lineup.slice(1);
  const names = otherEntries
    .slice(0, MAX_NAMED_ARTIST_COUNT)
    .map(entry => entry.artist.name)
    .join(', ');
  const count = Math.max(0, otherEntries.length - MAX_NAMED_ARTIST_COUNT);
  return names && i18n.t('withArtists', {ns: 'concertDetail', names, count});
}

/** Returns "Romance Tour · with Wunderhorse", or as much of it as applies. */
export function formatConcertSubtitle(concert: ResolvedConcert): string {
  return compact([concert.tourName, formatOtherArtists(concert)]).join(' · ');
}
