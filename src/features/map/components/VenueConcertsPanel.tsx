import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {omitRepeatedFestivalName} from '@stublight/domain/concerts/venueLabels';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {PagedList} from '../../../components/lists/PagedList';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectConcertPage} from '../../../database/queries/pageQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {
  MAP_FILTER_STATUSES,
  type MapFilter,
  type MapVenue,
} from '../queries/selectMapData';
import {MapPanel, type MapPanelHeights} from './MapPanel';
import {PanelHeader} from './PanelHeader';

interface VenueConcertsPanelProps {
  venue: MapVenue;
  filter: MapFilter;
  heights: MapPanelHeights;
  onBack?: () => void;
  onClose: () => void;
}

export function VenueConcertsPanel({
  venue,
  filter,
  heights,
  onBack,
  onClose,
}: VenueConcertsPanelProps): ReactElement {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const query = {
    filter: {venueIds: [venue.id], statuses: MAP_FILTER_STATUSES[filter]},
  };
  const [firstConcert] =
    useTimeDependentQuery(selectConcerts, {
      ...query,
      order: 'oldest',
      limit: 1,
    }) ?? [];
  const count = venue.concertCount;
  const countText =
    firstConcert?.status === 'attended'
      ? t('concertCountSince', {
          count,
          year: getLocalYear(firstConcert.localDate),
        })
      : t('concertCount', {count});

  return (
    <MapPanel
      heights={heights}
      onBack={onBack}
      onClose={onClose}
      header={
        <PanelHeader
          title={venue.name}
          subtitle={compact([venue.city, countText]).join(' · ')}
          onPress={() => navigation.navigate('Venue', {venueId: venue.id})}
          onBack={onBack}
          onClose={onClose}
        />
      }>
      <PagedList
        selectPage={selectConcertPage}
        query={query}
        renderItem={concert => (
          <ConcertRow
            concert={omitRepeatedFestivalName(concert)}
            locationText={venue.city || undefined}
          />
        )}
        emptyState={<></>}
      />
    </MapPanel>
  );
}
