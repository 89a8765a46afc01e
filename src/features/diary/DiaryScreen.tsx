import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {IconButton} from '../../components/primitives/IconButton';
import type {ScreenProps} from '../../routes';
import {MIN_TOUCH_SIZE, SCREEN_GUTTER} from '../../theme/metrics';
import {BulkEditBar} from '../bulkEdit/BulkEditBar';
import {useConcertSelection} from '../bulkEdit/useConcertSelection';
import {FilterBar} from '../filters/FilterBar';
import {getActiveKeys} from '../filters/filterChips';
import {DiaryContent} from './components/DiaryContent';
import {DiaryEmptyState} from './components/DiaryEmptyState';
import {ViewTabs} from './components/ViewTabs';
import type {DiaryView} from './diaryItems';

export function DiaryScreen({
  route,
  navigation,
}: ScreenProps<'Diary'>): ReactElement {
  const {t} = useTranslation('diary');
  const selection = useConcertSelection();
  const [view, setView] = useState<DiaryView>('list');
  const [topYear, setTopYear] = useState<number>();
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const [isFilterBarOpen, setIsFilterBarOpen] = useState(false);
  const hasFilters = getActiveKeys(filter).length > 0;
  const viewFilter = view === 'photos' ? {...filter, hasPhotos: true} : filter;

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
      <DiaryContent
        key={JSON.stringify(viewFilter)}
        view={view}
        filter={viewFilter}
        topYear={topYear}
        onTopYearChange={setTopYear}
        selection={selection}
        emptyState={
          <DiaryEmptyState
            view={view}
            onClearFilters={hasFilters ? () => setFilter({}) : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the title centred beside two buttons.
  actions: {flexDirection: 'row', gap: 8, marginLeft: -MIN_TOUCH_SIZE - 8},
  controls: {gap: 6, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 4},
});
