import type {ReactElement} from 'react';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {PlayLineupButton} from './components/PlayLineupButton';

export function PlayArtistButton({
  artist: {id, name},
}: {
  artist: ArtistSummary;
}): ReactElement {
  return (
    <PlayLineupButton title={name} artists={[{id, name, role: 'headliner'}]} />
  );
}
