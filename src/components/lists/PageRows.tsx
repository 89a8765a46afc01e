import type {FlashListRef} from '@shopify/flash-list';
import {range} from 'es-toolkit';
import {memo, useMemo, type ReactElement, type Ref} from 'react';
import type {Page} from '../../database/queries/pageQueries';
import {RADII} from '../../theme/metrics';
import {SkeletonBlock} from '../feedback/Skeleton';
import {CardList} from './CardList';

const SKELETON_ROW_HEIGHT = 82;
const COMPACT_SKELETON_ROW_HEIGHT = 56;
const VIEWABILITY_CONFIG = {minimumViewTime: 0};

export interface RowLayoutProps<Item> {
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** Not called for an empty result. */
  renderHeader?: (totalCount: number) => ReactElement;
  /** For rows that are not cards, and have no gap between them. */
  isCompact?: boolean;
}

interface PageRowsProps<Item> extends RowLayoutProps<Item> {
  ref: Ref<FlashListRef<number>>;
  page: Page<Item>;
  emptyState: ReactElement | null;
  onFirstVisibleRowChange: (rowIndex: number) => void;
}

function UnmemoizedPageRows<Item>({
  ref,
  page: {items, offset, totalCount},
  renderItem,
  renderHeader,
  emptyState,
  isCompact,
  onFirstVisibleRowChange,
}: PageRowsProps<Item>): ReactElement {
  const rowIndexes = useMemo(() => range(totalCount), [totalCount]);
  return (
    <CardList
      ref={ref}
      data={rowIndexes}
      keyExtractor={String}
      {...(isCompact && {ItemSeparatorComponent: null})}
      // A row can be taller than the skeleton that it replaces.
      maintainVisibleContentPosition={{disabled: false}}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems: [firstRow]}) =>
        firstRow && onFirstVisibleRowChange(firstRow.item)
      }
      ListHeaderComponent={totalCount > 0 ? renderHeader?.(totalCount) : null}
      ListEmptyComponent={emptyState}
      renderItem={({index}) => {
        const item = items[index - offset];
        if (item === undefined)
          return (
            <SkeletonBlock
              height={
                isCompact ? COMPACT_SKELETON_ROW_HEIGHT : SKELETON_ROW_HEIGHT
              }
              borderRadius={RADII.card}
            />
          );
        return renderItem(item, items[index - offset - 1]);
      }}
    />
  );
}

/** A row for each result: the items of `page`, and skeletons outside it. */
export const PageRows = memo(UnmemoizedPageRows) as typeof UnmemoizedPageRows;
