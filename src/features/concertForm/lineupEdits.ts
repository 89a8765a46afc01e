import type {
  ArtistInput,
  LineupEntryInput,
} from '@stublight/domain/concerts/concertInput';
import {toNameKey} from '@stublight/domain/text/nameKey';

function isSameArtist(first: ArtistInput, second: ArtistInput): boolean {
  const haveDifferentCatalogIds = Boolean(
    first.catalogId && second.catalogId && first.catalogId !== second.catalogId,
  );
  return (
    toNameKey(first.name) === toNameKey(second.name) && !haveDifferentCatalogIds
  );
}

export function hasArtist(
  lineup: LineupEntryInput[],
  artist: ArtistInput,
): boolean {
  return lineup.some(entry => isSameArtist(entry.artist, artist));
}

export function hasHeadliner(lineup: LineupEntryInput[]): boolean {
  return lineup.some(entry => entry.role === 'headliner');
}

/** Appends the artists that are new to `lineup`. The first headlines if `lineup` has no headliner. */
export function appendArtists(
  lineup: LineupEntryInput[],
  artists: ArtistInput[],
): LineupEntryInput[] {
  const entries = [...lineup];
  for (const artist of artists) {
    if (artist.name === '' || hasArtist(entries, artist)) continue;
    entries.push({
      artist,
      role: hasHeadliner(entries) ? 'support' : 'headliner',
      wasSeen: true,
    });
  }
  return entries;
}

export function setOnlyHeadliner(
  lineup: LineupEntryInput[],
  headlinerIndex: number,
): LineupEntryInput[] {
  return lineup.map((entry, index) => ({
    ...entry,
    role: index === headlinerIndex ? 'headliner' : 'support',
  }));
}

export function correctArtistName(
  {artist, replacedArtist = artist, ...entry}: LineupEntryInput,
  name: string,
): LineupEntryInput {
  return name === replacedArtist.name
    ? {...entry, artist: replacedArtist}
    : {...entry, artist: {name}, replacedArtist};
}
