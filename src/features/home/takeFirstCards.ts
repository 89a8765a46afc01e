import type {HomeFeed} from './queries/selectHomeFeed';

/** Cuts the sections of `feed` after `cardCount` cards. The On This Day strip counts as one. */
export function takeFirstCards(feed: HomeFeed, cardCount: number): HomeFeed {
  const upcoming = feed.upcoming.slice(0, cardCount);
  const onThisDay = upcoming.length < cardCount ? feed.onThisDay : [];
  const usedCount = upcoming.length + (onThisDay.length > 0 ? 1 : 0);
  const recent = feed.recent.slice(0, cardCount - usedCount);
  return {...feed, upcoming, onThisDay, recent};
}
