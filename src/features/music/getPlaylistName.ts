import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {i18n} from '../../i18n/i18n';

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
