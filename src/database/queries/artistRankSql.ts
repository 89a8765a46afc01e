import sql from 'sql-template-tag';

/** The aggregates that `ARTIST_RANK_ORDER` reads, over `buildSeenLineupSql` grouped by artist. */
export const ARTIST_RANK_COLUMNS = sql`lineup.artistId as artistId,
  count(distinct concerts.rowid) as concertCount, total(lineup.role = 'headliner') as headlinerCount,
  total(concerts.rating) as totalRating, min(lineup.position) as minPosition`;

/** A tie goes to the headliner, then to the better ratings, then to the higher position in a lineup. */
export const ARTIST_RANK_ORDER = sql`concertCount desc, headlinerCount desc, totalRating desc, minPosition, normalizedName`;
