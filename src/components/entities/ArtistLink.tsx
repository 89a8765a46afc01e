import type {ReactElement} from 'react';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {TextLink} from '../primitives/TextLink';
import {useAppNavigation} from '../useAppNavigation';

export function ArtistLink({artist}: {artist: ArtistSummary}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TextLink
      label={artist.name}
      onPress={() => navigation.push('Artist', {artistId: artist.id})}
    />
  );
}
