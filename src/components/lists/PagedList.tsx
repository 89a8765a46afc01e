import type {Database} from '@nozbe/watermelondb';
import type {FlashListRef} from '@shopify/flash-list';
import {range} from 'es-toolkit';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import type {Page, PageRange} from '../../database/queries/pageQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {RADII} from '../../theme/metrics';
import {SkeletonBlock} from '../feedback/Skeleton';
import {CardList, CardListSkeleton} from './CardList';

/** More rows than a screen shows. */
const BLOCK_ROW_COUNT = 20;
const SKELETON_ROW_HEIGHT = 82;
const COMPACT_SKELETON_ROW_HEIGHT = 56;
const VIEWABILITY_CONFIG = {minimumViewTime: 0};

/** Covers the block of the first visible row and the blocks on both sides of it. */
function getPageRange(blockIndex: number): PageRange {
  const offset = Math.max(0, blockIndex - 1) * BLOCK_ROW_COUNT;
  return {offset, limit: (blockIndex + 2) * BLOCK_ROW_COUNT - offset};
}

interface PagedListProps<Query, Item> {
  selectPage: (
    database: Database,
    query: Query,
    range: PageRange,
    nowMs: number,
  ) => Promise<Page<Item>>;
  /** A change of its JSON returns the list to its top. */
  query: Query;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** Not called for an empty result. */
  renderHeader?: (totalCount: number) => ReactElement;
  emptyState: ReactElement;
  /** For rows that are not cards, and have no gap between them. */
  isCompact?: boolean;
}

/**
 * A live list that holds only the page around its visible rows, so a new query,
 * a scroll and a changed record each cost one page at any depth.
 */
export function PagedList<Query, Item>({
  selectPage,
  query,
  renderItem,
  renderHeader,
  emptyState,
  isCompact,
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
  const totalCount = page?.totalCount ?? 0;
  const rowIndexes = useMemo(() => range(totalCount), [totalCount]);

  function trackFirstVisibleRow(rowIndex: number): void {
    const blockIndex = Math.floor(rowIndex / BLOCK_ROW_COUNT);
    setPosition(current =>
      current.blockIndex === blockIndex ? current : {...current, blockIndex},
    );
  }

  if (page === undefined) return <CardListSkeleton />;
  return (
    <CardList
      ref={listRef}
      data={rowIndexes}
      keyExtractor={String}
      {...(isCompact && {ItemSeparatorComponent: null})}
      // A row can be taller than the skeleton that it replaces.
      maintainVisibleContentPosition={{disabled: false}}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems: [firstRow]}) =>
        firstRow && trackFirstVisibleRow(firstRow.item)
      }
      ListHeaderComponent={totalCount > 0 ? renderHeader?.(totalCount) : null}
      ListEmptyComponent={emptyState}
      renderItem={({index}) => {
        const item = page.items[index - page.offset];
        if (item === undefined)
          return (
            <SkeletonBlock
              height={
                isCompact ? COMPACT_SKELETON_ROW_HEIGHT : SKELETON_ROW_HEIGHT
              }
              borderRadius={RADII.card}
            />
          );
        return renderItem(item, page.items[index - page.offset - 1]);
      }}
    />
  );
}
