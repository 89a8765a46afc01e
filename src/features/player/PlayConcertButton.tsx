import type {ReactElement} from 'react';
import {getLineupArtists} from '../music/fetchLineupSongs';
import {PlayLineupButton} from './components/PlayLineupButton';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';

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
