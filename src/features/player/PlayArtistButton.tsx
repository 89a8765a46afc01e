import type {ReactElement} from 'react';
import {PlayLineupButton} from './components/PlayLineupButton';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';

export function PlayArtistButton({
  artist: {id, name},
}: {
  artist: ArtistSummary;
}): ReactElement {
  return (
    <PlayLineupButton title={name} artists={[{id, name, role: 'headliner'}]} />
  );
}
