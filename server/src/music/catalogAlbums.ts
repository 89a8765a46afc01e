import {orderBy} from 'es-toolkit';
import {z} from 'zod';
import type {Album, AlbumSummary} from '@stublight/domain/music/catalogSchemas';
import {HttpError} from '../http/HttpError';
import type {CatalogContext} from './catalogContext';
import {albumResourceSchema} from './catalogResources';
import {songPageSchema} from './catalogSongs';
import {collectPages, createPageSchema} from './paging';

const ALBUM_PAGE_SIZE = 25;
const TRACK_PAGE_SIZE = 300;

const albumPageSchema = createPageSchema(albumResourceSchema);
const albumWithTracksPageSchema = createPageSchema(
  albumResourceSchema.and(
    z.object({relationships: z.object({tracks: songPageSchema})}),
  ),
);

/** Returns the newest album first. */
export async function getArtistAlbums(
  {client, basePath}: CatalogContext,
  artistId: string,
): Promise<AlbumSummary[]> {
  const firstPage = await client.getCatalogResource(
    `${basePath}/artists/${artistId}/view/full-albums?limit=${ALBUM_PAGE_SIZE}`,
    albumPageSchema,
  );
  const albums = await collectPages(firstPage, ALBUM_PAGE_SIZE, path =>
    client.getCatalogResource(path, albumPageSchema),
  );
  return orderBy(albums, [album => album.releaseYear ?? 0], ['desc']);
}

export async function getAlbum(
  {client, basePath}: CatalogContext,
  albumId: string,
): Promise<Album> {
  const page = await client.getCatalogResource(
    `${basePath}/albums/${albumId}`,
    albumWithTracksPageSchema,
  );
  const resource = page?.data[0];
  if (resource === undefined) {
    throw new HttpError(
      404,
      'album_not_found',
      `albumId ${albumId} is not in the catalogue`,
    );
  }
  const {relationships, ...album} = resource;
  const songs = await collectPages(
    relationships.tracks,
    TRACK_PAGE_SIZE,
    path => client.getCatalogResource(path, songPageSchema),
  );
  return {...album, songs};
}
