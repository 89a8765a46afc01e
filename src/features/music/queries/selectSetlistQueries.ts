import type {Database} from '@nozbe/watermelondb';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {SongQuery} from '@stublight/domain/music/playlistSchemas';
import {selectConcertSetlists} from '../../setlists/queries/setlistQueries';

/** Lists each artist's setlist in order, headliner first. */
export async function selectSetlistQueries(
  database: Database,
  concert: ResolvedConcert,
): Promise<SongQuery[]> {
  const setlists = await selectConcertSetlists(database, concert);
  return setlists.flatMap(({artist, items}) =>
    items.map(({title}) => ({artistName: artist.name, title})),
  );
}
