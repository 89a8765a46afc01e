import type {Database} from '@nozbe/watermelondb';
import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_QUERY_LENGTH} from '@stublight/domain/search/parseSearchTerms';
import {Notice} from '../../components/feedback/Notice';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/primitives/SegmentedControl';
import {
  loadSearchIndexes,
  type SearchSegment,
} from '../../database/search/loadSearchIndexes';
import {selectSearchedText} from '../../database/search/searchPages';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {useConcertSelection} from '../bulkEdit/useConcertSelection';
import {FilterBar} from '../filters/FilterBar';
import {SearchEditBar} from './components/SearchEditBar';
import {SearchResults} from './components/SearchResults';

const SEGMENTS: SearchSegment[] = ['concerts', 'artists', 'venues'];

/** Returns both texts, since the field is already a keystroke ahead of the result. */
async function selectSpelling(
  database: Database,
  segment: SearchSegment,
  typedText: string,
): Promise<{typedText: string; searchedText: string}> {
  const searchedText = await selectSearchedText(database, segment, typedText);
  return {typedText, searchedText};
}

export function SearchScreen({route}: ScreenProps<'Search'>): ReactElement {
  const {
    filter: initialFilter = {},
    filterLabel,
    text: initialText = '',
  } = route.params ?? {};
  const {t} = useTranslation('search');
  const database = useDatabase();
  const selection = useConcertSelection();
  const [filter, setFilter] = useState(initialFilter);
  const [typedText, setTypedText] = useState(
    initialText.slice(0, MAX_QUERY_LENGTH),
  );
  const [segment, setSegment] = useState<SearchSegment>(
    route.params?.segment ?? 'concerts',
  );
  const spelling = useDatabaseQuery(selectSpelling, segment, typedText.trim());
  const text = spelling?.searchedText ?? typedText;

  return (
    <Screen
      title={t('title')}
      footer={
        selection.isActive &&
        segment === 'concerts' && (
          <SearchEditBar selection={selection} filter={filter} text={text} />
        )
      }>
      <View style={styles.controls}>
        <SearchField
          label={t('field')}
          placeholder={t(`placeholder.${segment}`)}
          value={typedText}
          onFocus={() => loadSearchIndexes(database)}
          onChangeText={setTypedText}
        />
        <SegmentedControl
          segments={SEGMENTS.map(value => ({
            value,
            label: t(`segment.${value}`),
          }))}
          selectedValue={segment}
          onSelect={setSegment}
        />
        <FilterBar
          filter={filter}
          preset={
            filterLabel
              ? {label: filterLabel, filter: initialFilter}
              : undefined
          }
          onChange={setFilter}
        />
        {spelling && spelling.typedText !== text && (
          <View aria-live="polite">
            <Notice icon="auto-fix" message={t('corrected', spelling)} />
          </View>
        )}
      </View>
      <SearchResults
        segment={segment}
        filter={filter}
        text={text}
        selection={selection}
        onFilterChange={setFilter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 6, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 4},
});
