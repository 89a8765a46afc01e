import {i18n} from '../../i18n/i18n';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';

export function getPlaylistName({
  festivalName,
  headliner,
  venue,
}: ResolvedConcert): string {
  return (
    festivalName ??
    i18n.t('name', {ns: 'playlists', artist: headliner.name, venue: venue.name})
  );
}
