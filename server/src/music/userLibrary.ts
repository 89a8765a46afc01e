import {z} from 'zod';
import type {LibraryPlaylist} from '@stublight/domain/music/playlistSchemas';
import {HttpError} from '../http/HttpError';
import {
  parseProviderResponse,
  type ProviderResponse,
} from '../http/providerRequests';
import type {MusicClient} from './musicClient';
import {collectPages, createPageSchema, type Page} from './paging';

const PLAYLISTS_PATH = '/v1/me/library/playlists';
const PLAYLIST_PAGE_SIZE = 100;
const NO_SUBSCRIPTION_ERROR_CODE = '40015';

export interface LibraryContext {
  client: MusicClient;
  userToken: string;
}

const errorResponseSchema = z.object({
  errors: z.array(z.object({code: z.string()})),
});
const storefrontResponseSchema = z.object({
  data: z.tuple([z.object({id: z.string().regex(/^[a-z]{2}$/)})]),
});
const creationResponseSchema = z.object({
  data: z.tuple([z.object({id: z.string()})]),
});
const describedPlaylistSchema = z.object({
  id: z.string(),
  attributes: z.object({description: z.object({standard: z.string()})}),
});
const playlistPageSchema = createPageSchema(describedPlaylistSchema);

function isSubscriptionMissing({status, body}: ProviderResponse): boolean {
  const errors = errorResponseSchema.safeParse(body).data?.errors ?? [];
  return (
    status === 401 ||
    errors.some(error => error.code === NO_SUBSCRIPTION_ERROR_CODE)
  );
}

function parseUserResponse<Body>(
  response: ProviderResponse,
  schema: z.ZodType<Body>,
): Body {
  if (isSubscriptionMissing(response)) {
    throw new HttpError(
      403,
      'music_subscription_required',
      'The linked account has no Apple Music subscription',
    );
  }
  if (response.status === 403) {
    throw new HttpError(
      409,
      'music_link_required',
      'Apple Music rejected the user token',
    );
  }
  return parseProviderResponse(response, schema);
}

/** Resolves with null if Apple Music withholds it from a user without a subscription. */
export async function getUserStorefront({
  client,
  userToken,
}: LibraryContext): Promise<string | null> {
  const response = await client.sendUserRequest(userToken, '/v1/me/storefront');
  if (isSubscriptionMissing(response)) return null;
  return parseUserResponse(response, storefrontResponseSchema).data[0].id;
}

export async function findPlaylistIdByDescription(
  {client, userToken}: LibraryContext,
  text: string,
): Promise<string | undefined> {
  async function fetchPage(
    path: string,
  ): Promise<Page<z.infer<typeof describedPlaylistSchema>>> {
    const response = await client.sendUserRequest(userToken, path);
    if (response.status === 404) return {data: []};
    return parseUserResponse(response, playlistPageSchema);
  }

  const playlists = await collectPages(
    await fetchPage(`${PLAYLISTS_PATH}?limit=${PLAYLIST_PAGE_SIZE}`),
    PLAYLIST_PAGE_SIZE,
    fetchPage,
  );
  return playlists.find(({attributes}) =>
    attributes.description.standard.includes(text),
  )?.id;
}

/** Returns the id of the new playlist. */
export async function createLibraryPlaylist(
  {client, userToken}: LibraryContext,
  {name, description, songIds}: LibraryPlaylist,
): Promise<string> {
  const response = await client.sendUserRequest(userToken, PLAYLISTS_PATH, {
    attributes: {name, description, isPublic: false},
    relationships: {tracks: {data: songIds.map(id => ({id, type: 'songs'}))}},
  });
  return parseUserResponse(response, creationResponseSchema).data[0].id;
}
