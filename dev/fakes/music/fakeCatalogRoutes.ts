import {memoize, sortBy} from 'es-toolkit';
import type {FastifyPluginAsync} from 'fastify';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {
  buildPage,
  sendError,
  toAlbumResource,
  toArtistResource,
  toSongResource,
} from './appleMusicResponses';
import {
  FAKE_ALBUMS,
  FAKE_ARTISTS,
  FAKE_SONGS,
  type FakeArtist,
} from './fakeCatalog';
import {localizeArtistName, toStorefrontSongId} from './storefronts';

const MAX_SEARCH_LIMIT = 25;
const SIMILAR_ARTIST_COUNT = 4;

/** Returns a search in which each word of the term must start a word of the item's text. */
function createSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (term: string) => Item[] {
  const texts = items.map(item => ` ${normalizeText(getText(item))}`);
  return term => {
    const words = normalizeText(term).split(' ');
    return items.filter((_, index) =>
      words.every(word => texts[index]?.includes(` ${word}`)),
    );
  };
}

const searchArtists = createSearch(FAKE_ARTISTS, artist => artist.name);
const searchSongs = createSearch(
  FAKE_SONGS,
  song => `${song.album.artist.name} ${song.name}`,
);

function getSimilarArtists(artist: FakeArtist): FakeArtist[] {
  const genreArtists = FAKE_ARTISTS.filter(
    other => other !== artist && other.genre === artist.genre,
  );
  return sortBy(genreArtists, [
    other => Math.abs(Number(other.id) - Number(artist.id)),
  ]).slice(0, SIMILAR_ARTIST_COUNT);
}

function getViewResources(
  origin: string,
  artist: FakeArtist,
  view: string,
): object[] {
  switch (view) {
    case 'top-songs':
      return FAKE_SONGS.filter(song => song.album.artist === artist).map(song =>
        toSongResource(origin, song),
      );
    case 'full-albums':
      return FAKE_ALBUMS.filter(album => album.artist === artist).map(album =>
        toAlbumResource(origin, album),
      );
    case 'similar-artists':
      return getSimilarArtists(artist).map(other =>
        toArtistResource(origin, other),
      );
    default:
      return [];
  }
}

/** A search term that contains `fail:<status>`, `fail:html` or `fail:hang` fails in that way; `fail:burst` gets 429 for a second. */
export const fakeCatalogRoutes: FastifyPluginAsync = async server => {
  const getBurstEndAt = memoize((_term: string) => Date.now() + 1_000);

  server.get<{Querystring: {term: string; types: string; limit?: string}}>(
    '/search',
    (request, reply) => {
      const {term, types} = request.query;
      const limit = Number(request.query.limit ?? 5);
      const failure = /fail:(\d{3}|html|hang)/.exec(term)?.[1];
      if (term.includes('fail:burst') && Date.now() < getBurstEndAt(term))
        return sendError(reply, 429, 'Too many requests');
      if (failure === 'hang') return reply.hijack();
      if (failure === 'html')
        return reply.type('text/html').send('<p>Maintenance');
      if (failure)
        return sendError(reply, Number(failure), 'Requested failure');
      if (limit > MAX_SEARCH_LIMIT)
        return sendError(
          reply,
          400,
          `limit ${limit} exceeds ${MAX_SEARCH_LIMIT}`,
        );

      const origin = server.listeningOrigin;
      const resources =
        types === 'artists'
          ? searchArtists(term).map(artist =>
              toArtistResource(origin, {
                ...artist,
                name: localizeArtistName(artist.name, request),
              }),
            )
          : searchSongs(term).map(song => toSongResource(origin, song));
      const data = resources.slice(0, limit);
      return reply.send({results: data.length > 0 ? {[types]: {data}} : {}});
    },
  );

  server.get<{Params: {id: string; view: string}}>(
    '/artists/:id/view/:view',
    (request, reply) => {
      const artist = FAKE_ARTISTS.find(({id}) => id === request.params.id);
      if (!artist) return sendError(reply, 404, 'Unknown artist');
      const resources = getViewResources(
        server.listeningOrigin,
        artist,
        request.params.view,
      );
      if (resources.length === 0) return sendError(reply, 404, 'Empty view');
      return reply.send(buildPage(request, resources));
    },
  );

  server.get<{
    Params: {storefront: string};
    Querystring: {'filter[equivalents]': string};
  }>('/songs', ({params, query}) => {
    const equivalents = Object.fromEntries(
      query['filter[equivalents]']
        .split(',')
        .map(id => [
          id,
          [{id: toStorefrontSongId(id, params.storefront), type: 'songs'}],
        ]),
    );
    return {
      data: Object.values(equivalents).flat(),
      meta: {filters: {equivalents}},
    };
  });

  server.get<{Params: {id: string}}>('/albums/:id', (request, reply) => {
    const album = FAKE_ALBUMS.find(({id}) => id === request.params.id);
    if (!album) return sendError(reply, 404, 'Unknown album');
    const origin = server.listeningOrigin;
    const songs = FAKE_SONGS.filter(song => song.album.id === album.id).map(
      song => toSongResource(origin, song),
    );
    const video = {
      id: `${album.id}9`,
      type: 'music-videos',
      attributes: {name: 'Music Video', artistName: album.artist.name},
    };
    const relationships = {tracks: {data: [...songs, video]}};
    return reply.send({
      data: [{...toAlbumResource(origin, album), relationships}],
    });
  });
};
