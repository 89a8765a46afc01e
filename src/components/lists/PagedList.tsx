import type {Database} from '@nozbe/watermelondb';
import type {FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {Page, PageRange} from '../../database/queries/pageQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {CardListSkeleton} from './CardList';
import {PageRows, type RowLayoutProps} from './PageRows';

/** More rows than a screen shows. */
const BLOCK_ROW_COUNT = 20;

/** Covers the block of the first visible row and the blocks on both sides of it. */
function getPageRange(blockIndex: number): PageRange {
  const offset = Math.max(0, blockIndex - 1) * BLOCK_ROW_COUNT;
  return {offset, limit: (blockIndex + 2) * BLOCK_ROW_COUNT - offset};
}

interface PagedListProps<Query, Item> extends RowLayoutProps<Item> {
  selectPage: (
    database: Database,
    query: Query,
    range: PageRange,
    nowMs: number,
  ) => Promise<Page<Item>>;
  /** A change of its JSON returns the list to its top. */
  query: Query;
  emptyState: ReactElement;
}

/**
 * A live list that holds only the page around its visible rows, so a new query,
 * a scroll and a changed record each cost one page at any depth.
 */
export function PagedList<Query, Item>({
  selectPage,
  query,
  emptyState,
  ...rowLayoutProps
}: PagedListProps<Query, Item>): ReactElement {
  const listRef = useRef<FlashListRef<number>>(null);
  const queryKey = JSON.stringify(query);
  const [position, setPosition] = useState({queryKey, blockIndex: 0});
  if (position.queryKey !== queryKey) setPosition({queryKey, blockIndex: 0});
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [queryKey]);

  const page = useTimeDependentQuery(
    selectPage,
    query,
    getPageRange(position.blockIndex),
  );
  const trackFirstVisibleRow = useCallback((rowIndex: number) => {
    const blockIndex = Math.floor(rowIndex / BLOCK_ROW_COUNT);
    setPosition(current =>
      current.blockIndex === blockIndex ? current : {...current, blockIndex},
    );
  }, []);

  if (page === undefined) return <CardListSkeleton />;
  return (
    <PageRows
      ref={listRef}
      page={page}
      emptyState={page.totalCount === 0 ? emptyState : null}
      onFirstVisibleRowChange={trackFirstVisibleRow}
      {...rowLayoutProps}
    />
  );
}
