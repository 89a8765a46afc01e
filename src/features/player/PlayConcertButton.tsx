import type {ReactElement} from 'react';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {getLineupArtists} from '../music/fetchLineupSongs';
import {PlayLineupButton} from './components/PlayLineupButton';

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
