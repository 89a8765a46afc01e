import {
  FlashList,
  type FlashListRef,
  type ViewToken,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectNewArtistCounts} from '../../../database/queries/firstSeenQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {MIN_TOUCH_SIZE, SCREEN_GUTTER} from '../../../theme/metrics';
import type {ConcertSelection} from '../../bulkEdit/useConcertSelection';
import {buildDiaryItems, type DiaryItem, type DiaryView} from '../diaryItems';
import {formatYearSummary} from '../formatYearSummary';
import type {DiaryYear} from '../queries/selectDiaryYears';
import {CollectionLinks} from './CollectionLinks';
import {EntryBlock} from './EntryBlock';
import {YearHeader} from './YearHeader';
import {YearScrubber} from './YearScrubber';

/** A block loads its entries while it is still this far outside the screen. */
const DRAW_DISTANCE = 600;
const VIEWABILITY_CONFIG = {minimumViewTime: 0, itemVisiblePercentThreshold: 5};

const getItemKey = (item: DiaryItem): string => item.key;
const getItemType = (item: DiaryItem): string =>
  item.block ? 'block' : 'header';

export interface YearListProps {
  view: DiaryView;
  years: DiaryYear[];
  /** The year at the top of the screen. The list opens there. */
  topYear: number | undefined;
  onTopYearChange: (year: number | undefined) => void;
  selection: ConcertSelection;
}

/** Every year under a sticky header. Only the blocks near the screen hold their concerts. */
export function YearList({
  view,
  years,
  topYear,
  onTopYearChange,
  selection,
}: YearListProps): ReactElement {
  const listRef = useRef<FlashListRef<DiaryItem>>(null);
  const scrubbedYearRef = useRef<number>(undefined);
  const newArtistCounts = useTimeDependentQuery(selectNewArtistCounts);
  const items = useMemo(() => buildDiaryItems(years, view), [years, view]);
  const headerIndexes = useMemo(
    () => items.flatMap(({block}, index) => (block ? [] : index)),
    [items],
  );
  const findYearIndex = (year = Infinity): number =>
    items.findIndex(({diaryYear}) => diaryYear.year <= year);
  const [initialIndex] = useState(() => findYearIndex(topYear));
  const [hasScrolled, setHasScrolled] = useState(initialIndex > 0);
  const hasScrubber = years.length > 1;

  const renderItem = useCallback(
    ({item: {diaryYear, block}}: {item: DiaryItem}) => {
      if (block) {
        return (
          <View
            style={[
              view !== 'photos' && styles.block,
              hasScrubber && styles.blockBesideScrubber,
            ]}>
            <EntryBlock view={view} block={block} selection={selection} />
          </View>
        );
      }
      const newArtistCount =
        newArtistCounts?.find(({year}) => year === diaryYear.year)
          ?.artistCount ?? 0;
      return (
        <YearHeader
          year={diaryYear.year}
          summary={formatYearSummary(diaryYear, {view, years, newArtistCount})}
        />
      );
    },
    [view, years, newArtistCounts, selection, hasScrubber],
  );

  function jumpToYear(year: number): void {
    scrubbedYearRef.current = year;
    onTopYearChange(year);
    listRef.current?.scrollToIndex({
      index: findYearIndex(year),
      animated: false,
    });
  }

  // The oldest years can be too short to reach the top, so a scrubbed year counts while it is visible.
  const trackTopYear = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<DiaryItem>[]}) => {
      const visibleYears = viewableItems.map(({item}) => item.diaryYear.year);
      onTopYearChange(
        visibleYears.find(year => year === scrubbedYearRef.current) ??
          visibleYears[0],
      );
    },
    [onTopYearChange],
  );
  // FlashList reports no change if new items take the visible indexes.
  useEffect(() => listRef.current?.recomputeViewableItems(), [items]);
  const clearScrubbedYear = useCallback(() => {
    scrubbedYearRef.current = undefined;
  }, []);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        stickyHeaderIndices={headerIndexes}
        drawDistance={DRAW_DISTANCE}
        showsVerticalScrollIndicator={!hasScrubber}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackTopYear}
        // Until the user scrolls, the list stays at its top while a sync adds newer years.
        maintainVisibleContentPosition={{disabled: !hasScrolled}}
        onScroll={() => setHasScrolled(true)}
        onScrollBeginDrag={clearScrubbedYear}
        ListHeaderComponent={view === 'list' ? CollectionLinks : null}
        ListHeaderComponentStyle={styles.links}
        contentContainerStyle={styles.content}
      />
      {hasScrubber && (
        <YearScrubber
          years={years.map(({year}) => year)}
          currentYear={topYear}
          onSelect={jumpToYear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  content: {paddingBottom: 24},
  links: {paddingTop: 4, paddingHorizontal: SCREEN_GUTTER},
  block: {paddingHorizontal: SCREEN_GUTTER},
  blockBesideScrubber: {paddingRight: MIN_TOUCH_SIZE},
});
