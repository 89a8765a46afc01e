import {isEqual, omit} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/primitives/SegmentedControl';
import type {ScreenProps} from '../../routes';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {FilterBar} from '../filters/FilterBar';
import {getActiveKeys} from '../filters/filterChips';
import {ConcertResults} from './components/ConcertResults';
import {EntityResults} from './components/EntityResults';
import {SearchEmptyState} from './components/SearchEmptyState';

const SEGMENTS = ['concerts', 'artists', 'venues'] as const;

export function SearchScreen({route}: ScreenProps<'Search'>): ReactElement {
  const {filter: routeFilter = {}, filterLabel} = route.params ?? {};
  const {t} = useTranslation('search');
  const initialFilter: ConcertFilter = omit(routeFilter, ['text']);
  const [filter, setFilter] = useState(initialFilter);
  const [text, setText] = useState(routeFilter.text ?? '');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>(
    route.params?.segment ?? 'concerts',
  );
  const emptyState = (
    <SearchEmptyState
      text={text.trim()}
      hasFilters={getActiveKeys(filter).length > 0}
      onClearFilters={() => setFilter({})}
    />
  );

  return (
    <Screen title={t('title')}>
      <View style={styles.controls}>
        <SearchField
          label={t('field')}
          placeholder={t(`placeholder.${segment}`)}
          value={text}
          onChangeText={setText}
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
      </View>
      {segment === 'concerts' ? (
        <ConcertResults
          filter={{...filter, text}}
          initialOrder={
            isEqual(filter.statuses, ['upcoming']) ? 'oldest' : 'newest'
          }
          emptyState={emptyState}
        />
      ) : (
        <EntityResults
          key={segment}
          query={{table: segment, filter, text}}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 6, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 4},
});
