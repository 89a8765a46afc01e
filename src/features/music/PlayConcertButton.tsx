import type {ReactElement} from 'react';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {PlayLineupButton} from './components/PlayLineupButton';
import {getLineupArtists} from './fetchLineupSongs';

export function PlayConcertButton({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  return (
    <PlayLineupButton
      title={getConcertTitle(concert)}
      artists={getLineupArtists(concert)}
    />
  );
}
