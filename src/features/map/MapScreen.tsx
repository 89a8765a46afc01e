import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {NoConcertsState} from '../../components/concerts/NoConcertsState';
import {TabHeader} from '../../components/layout/TabHeader';
import {countConcerts} from '../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {MapFilterChips} from './components/MapFilterChips';
import {MapSkeleton} from './components/MapSkeleton';
import {MapSummary} from './components/MapSummary';
import {VenueListView} from './components/VenueListView';
import {VenueMapView} from './components/VenueMapView';
import {selectMapData, type MapFilter} from './queries/selectMapData';

export function MapScreen(): ReactElement {
  const {t} = useTranslation('map');
  const [isListShown, setIsListShown] = useState(false);
  const [chosenFilter, setChosenFilter] = useState<MapFilter>('all');
  const attendedCount = useTimeDependentQuery(countConcerts, {
    statuses: ['attended'],
  });
  const upcomingCount = useTimeDependentQuery(countConcerts, {
    statuses: ['upcoming'],
  });
  const canFilter = Boolean(attendedCount && upcomingCount);
  const filter = canFilter ? chosenFilter : 'all';
  const data = useTimeDependentQuery(selectMapData, filter);

  if (!data?.venues.length) {
    return (
      <>
        <TabHeader title={t('title')} />
        {data === undefined ? (
          <MapSkeleton />
        ) : (
          <ScrollView contentContainerStyle={styles.emptyContent}>
            <FirstSyncGuard skeleton={<MapSkeleton />}>
              <NoConcertsState
                icon="map-marker-multiple-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            </FirstSyncGuard>
          </ScrollView>
        )}
      </>
    );
  }

  const subheader = (
    <MapSummary data={data}>
      {canFilter && (
        <MapFilterChips filter={filter} onChange={setChosenFilter} />
      )}
    </MapSummary>
  );
  return isListShown || data.pins.length === 0 ? (
    <VenueListView
      data={data}
      subheader={subheader}
      onShowMap={() => setIsListShown(false)}
    />
  ) : (
    <VenueMapView
      data={data}
      filter={filter}
      subheader={subheader}
      onShowList={() => setIsListShown(true)}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
});
