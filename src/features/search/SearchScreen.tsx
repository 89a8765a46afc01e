import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_QUERY_LENGTH} from '@stublight/domain/search/parseSearchTerms';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {
  loadSearchIndexes,
  type SearchSegment,
} from '../../database/search/loadSearchIndexes';
import type {ScreenProps} from '../../routes';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {useConcertSelection} from '../bulkEdit/useConcertSelection';
import {FilterBar} from '../filters/FilterBar';
import {CorrectedResults} from './components/CorrectedResults';
import {SearchEditBar} from './components/SearchEditBar';
import {SegmentTabs} from './components/SegmentTabs';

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

  return (
    <Screen
      title={t('title')}
      footer={
        selection.isActive &&
        segment === 'concerts' && (
          <SearchEditBar
            selection={selection}
            filter={filter}
            typedText={typedText}
          />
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
        <SegmentTabs segment={segment} onSelect={setSegment} />
        <FilterBar
          filter={filter}
          preset={
            filterLabel
              ? {label: filterLabel, filter: initialFilter}
              : undefined
          }
          onChange={setFilter}
        />
      </View>
      <CorrectedResults
        segment={segment}
        filter={filter}
        typedText={typedText}
        selection={selection}
        onFilterChange={setFilter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 6, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 4},
});
