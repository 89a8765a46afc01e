import type {Database} from '@nozbe/watermelondb';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {deriveArtistId} from '@stublight/domain/concerts/nameIds';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {ARTIST_SUMMARY_COLUMNS} from '../queries/summaryColumns';
import {loadNameIndex} from './nameIndex';
import {
  planAutomaticEdit,
  planCreation,
  type RecordChange,
} from './recordChanges';

/** Returns the artist's canonical id, with the changes that create or complete its record. */
export type ArtistResolver = (input: ArtistInput) => {
  artistId: string;
  changes: RecordChange[];
};

/** Loads a resolver for `inputs`. Call it inside `writeChanges`, and commit every change that it returns. */
export async function loadArtistResolver(
  database: Database,
  inputs: ArtistInput[],
): Promise<ArtistResolver> {
  const index = await loadNameIndex<ArtistSummary>(
    database,
    'artists',
    ARTIST_SUMMARY_COLUMNS,
    inputs,
  );

  function findArtist({
    id,
    name,
    catalogId,
  }: ArtistInput): ArtistSummary | undefined {
    const nameMatches = index.getRecordsByName(name);
    const nameMatch = catalogId
      ? (nameMatches.find(artist => artist.catalogId === catalogId) ??
        nameMatches.find(artist => artist.catalogId === null))
      : nameMatches[0];
    const artistId = id ?? nameMatch?.id;
    return artistId === undefined
      ? undefined
      : index.getCanonicalRecord(artistId);
  }

  return input => {
    const {catalogId = null, imageUrl = null} = input;
    const artist = findArtist(input);
    if (artist) {
      if (artist.catalogId !== null || !catalogId || input.id)
        return {artistId: artist.id, changes: []};
      Object.assign(artist, {catalogId, imageUrl});
      return {
        artistId: artist.id,
        changes: [
          planAutomaticEdit('artists', artist.id, {catalogId, imageUrl}),
        ],
      };
    }

    const name = input.name.trim();
    const hasNameCollision = index.getRecordsByName(name).length > 0;
    const artistId = index.deriveUnusedId(
      deriveArtistId(name, hasNameCollision ? (catalogId ?? '') : ''),
    );
    index.addRecord({id: artistId, name, catalogId, imageUrl});
    return {
      artistId,
      changes: [
        planCreation('artists', artistId, {
          name,
          catalogId,
          imageUrl,
          isDismissed: false,
          mergedIntoId: null,
        }),
      ],
    };
  };
}
