import {sumBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/lists/CardList';
import type {MapFilter, MapVenue} from '../queries/selectMapData';
import {MapPanel, type MapPanelHeights} from './MapPanel';
import {MapVenueRow} from './MapVenueRow';
import {PanelHeader} from './PanelHeader';
import {VenueConcertsPanel} from './VenueConcertsPanel';

interface SelectionPanelProps {
  venues: MapVenue[];
  filter: MapFilter;
  heights: MapPanelHeights;
  onClose: () => void;
}

/** The concerts of one venue, or first a list if a pin has several. */
export function SelectionPanel({
  venues,
  filter,
  heights,
  onClose,
}: SelectionPanelProps): ReactElement {
  const {t} = useTranslation('map');
  const [openVenueId, setOpenVenueId] = useState<string>();
  const hasList = venues.length > 1;
  const openVenue = hasList
    ? venues.find(venue => venue.id === openVenueId)
    : venues[0];

  if (openVenue) {
    return (
      <VenueConcertsPanel
        venue={openVenue}
        filter={filter}
        heights={heights}
        onBack={hasList ? () => setOpenVenueId(undefined) : undefined}
        onClose={onClose}
      />
    );
  }

  const counts = [
    t('venueCount', {count: venues.length}),
    t('concertCount', {count: sumBy(venues, venue => venue.concertCount)}),
  ];
  return (
    <MapPanel
      heights={heights}
      onClose={onClose}
      header={
        <PanelHeader
          title={venues[0]?.city || t('venuesHere')}
          subtitle={counts.join(' · ')}
          onClose={onClose}
        />
      }>
      <CardList
        data={venues}
        keyExtractor={venue => venue.id}
        renderItem={({item: venue}) => (
          <MapVenueRow venue={venue} onPress={() => setOpenVenueId(venue.id)} />
        )}
      />
    </MapPanel>
  );
}
