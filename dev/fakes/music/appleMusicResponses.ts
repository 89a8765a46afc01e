import type {FastifyReply, FastifyRequest} from 'fastify';
import type {FakeAlbum, FakeArtist, FakeSong} from './fakeCatalog';

export function sendError(
  reply: FastifyReply,
  status: number,
  detail: string,
  code = `${status}00`,
): FastifyReply {
  return reply
    .status(status)
    .send({errors: [{status: String(status), code, title: detail, detail}]});
}

/** Applies `limit` and `offset`. As in the real service, `next` omits `limit`. */
export function buildPage(
  request: FastifyRequest,
  resources: object[],
): object {
  const {pathname, searchParams} = new URL(
    request.url,
    request.server.listeningOrigin,
  );
  const offset = Number(searchParams.get('offset'));
  const endOffset = offset + Number(searchParams.get('limit') ?? 10);
  return {
    data: resources.slice(offset, endOffset),
    next:
      endOffset < resources.length
        ? `${pathname}?offset=${endOffset}`
        : undefined,
  };
}

export function toArtistResource(origin: string, artist: FakeArtist): object {
  return {
    id: artist.id,
    type: 'artists',
    attributes: {
      name: artist.name,
      genreNames: [artist.genre],
      artwork: {url: `${origin}/artwork/artists/${artist.id}/{w}x{h}bb.jpg`},
    },
  };
}

function getAlbumAttributes(origin: string, album: FakeAlbum): object {
  return {
    artistName: album.artist.name,
    releaseDate: `${album.releaseYear}-05-16`,
    url: `${origin}/albums/${album.id}`,
    artwork: {url: `${origin}/artwork/albums/${album.id}/{w}x{h}bb.jpg`},
  };
}

export function toAlbumResource(origin: string, album: FakeAlbum): object {
  return {
    id: album.id,
    type: 'albums',
    attributes: {...getAlbumAttributes(origin, album), name: album.name},
  };
}

export function toSongResource(origin: string, song: FakeSong): object {
  return {
    id: song.id,
    type: 'songs',
    attributes: {
      ...getAlbumAttributes(origin, song.album),
      name: song.name,
      albumName: song.album.name,
      durationInMillis: song.durationMs,
      previews: song.hasPreview
        ? [{url: `${origin}/previews/${song.id}.wav`}]
        : [],
    },
  };
}
