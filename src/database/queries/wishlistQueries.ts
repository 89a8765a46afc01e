import type {Database} from '@nozbe/watermelondb';
import {compact, uniq} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {selectRows, excludeDeleted} from '../selectRows';
import {buildAliasesSql} from './mergeSql';
import {ARTIST_SUMMARY_COLUMNS} from './summaryColumns';

/** One artist on the wishlist. After a merge it can stand for several items. */
export interface WishlistEntry {
  artist: ArtistSummary;
  itemIds: string[];
  /** The notes of all the items, or empty. */
  note: string;
}

type WishlistRow = ArtistSummary & {itemId: string; note: string | null};

async function selectEntries(
  database: Database,
  condition: Sql,
): Promise<WishlistEntry[]> {
  const rows = await selectRows<WishlistRow>(
    database,
    sql`select item.id as itemId, item.note as note, ${ARTIST_SUMMARY_COLUMNS}
        from wishlist_items item
        left join ${buildAliasesSql('artists')} alias on alias.id = item.artistId
        join artists on artists.id = coalesce(alias.canonicalId, item.artistId)
        where ${excludeDeleted('item')} and ${condition}
        order by item.createdAt desc, artists.normalizedName, item.id`,
  );
  const entriesByArtistId = new Map<string, WishlistEntry>();
  for (const {itemId, note, ...artist} of rows) {
    const entry = entriesByArtistId.get(artist.id);
    entriesByArtistId.set(artist.id, {
      artist,
      itemIds: [...(entry?.itemIds ?? []), itemId],
      note: uniq(compact([entry?.note, note])).join('\n'),
    });
  }
  return [...entriesByArtistId.values()];
}

/** Returns the newest entry first. */
export function selectWishlist(database: Database): Promise<WishlistEntry[]> {
  return selectEntries(database, sql`1`);
}

/** `artistId` is canonical. */
export async function selectWishlistEntry(
  database: Database,
  artistId: string,
): Promise<WishlistEntry | null> {
  const [entry] = await selectEntries(database, sql`artists.id = ${artistId}`);
  return entry ?? null;
}
