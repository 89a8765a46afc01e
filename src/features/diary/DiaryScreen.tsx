import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/lists/CardList';
import {IconButton} from '../../components/primitives/IconButton';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useIsFirstSync} from '../../store/hooks';
import {MIN_TOUCH_SIZE, SCREEN_GUTTER} from '../../theme/metrics';
import {BulkEditBar} from '../bulkEdit/BulkEditBar';
import {useConcertSelection} from '../bulkEdit/useConcertSelection';
import {FilterBar} from '../filters/FilterBar';
import {getActiveKeys} from '../filters/filterChips';
import {DiaryEmptyState} from './components/DiaryEmptyState';
import {ViewTabs} from './components/ViewTabs';
import {YearList} from './components/YearList';
import type {DiaryView} from './diaryItems';
import {selectDiaryYears} from './queries/selectDiaryYears';

export function DiaryScreen({
  route,
  navigation,
}: ScreenProps<'Diary'>): ReactElement {
  const {t} = useTranslation('diary');
  const isFirstSync = useIsFirstSync();
  const selection = useConcertSelection();
  const [view, setView] = useState<DiaryView>('list');
  const [topYear, setTopYear] = useState<number>();
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const [isFilterBarOpen, setIsFilterBarOpen] = useState(false);
  const hasFilters = getActiveKeys(filter).length > 0;
  const viewFilter = view === 'photos' ? {...filter, hasPhotos: true} : filter;
  const years = useTimeDependentQuery(selectDiaryYears, viewFilter);

  function renderContent(): ReactElement {
    if (years === undefined || (years.length === 0 && isFirstSync))
      return <CardListSkeleton />;
    if (years[0] === undefined)
      return (
        <DiaryEmptyState
          view={view}
          onClearFilters={hasFilters ? () => setFilter({}) : undefined}
        />
      );
    return (
      <YearList
        key={JSON.stringify([view, years[0].filter])}
        view={view}
        years={years}
        topYear={topYear}
        onTopYearChange={setTopYear}
        selection={selection}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      headerAction={
        <View style={styles.actions}>
          <IconButton
            icon="magnify"
            label={t('search')}
            onPress={() => navigation.push('Search', {filter})}
          />
          {view === 'photos' ? (
            <IconButton
              icon="image-plus-outline"
              label={t('addPhotos')}
              onPress={() => navigation.navigate('AddPhotos')}
            />
          ) : (
            <IconButton
              icon="tune-variant"
              label={t('filters')}
              aria-expanded={isFilterBarOpen || hasFilters}
              color={hasFilters ? 'accentText' : 'text'}
              onPress={() => setIsFilterBarOpen(!isFilterBarOpen)}
            />
          )}
        </View>
      }
      footer={
        selection.isActive && (
          <BulkEditBar selection={selection} filter={viewFilter} />
        )
      }>
      <View style={styles.controls}>
        <ViewTabs view={view} onSelect={setView} />
        {(isFilterBarOpen || hasFilters) && (
          <FilterBar
            filter={filter}
            onChange={nextFilter => {
              setFilter(nextFilter);
              setTopYear(undefined);
            }}
          />
        )}
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the title centred beside two buttons.
  actions: {flexDirection: 'row', gap: 8, marginLeft: -MIN_TOUCH_SIZE - 8},
  controls: {gap: 6, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 4},
});
