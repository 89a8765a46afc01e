import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TabHeader} from '../../../components/layout/TabHeader';
import {CardList} from '../../../components/lists/CardList';
import {IconButton} from '../../../components/primitives/IconButton';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {MapData} from '../queries/selectMapData';
import {MapVenueRow} from './MapVenueRow';
import {UnlocatedVenuesRow} from './UnlocatedVenuesRow';

interface VenueListViewProps {
  data: MapData;
  subheader: ReactNode;
  onShowMap: () => void;
}

export function VenueListView({
  data: {venues, pins, unlocatedVenueCount},
  subheader,
  onShowMap,
}: VenueListViewProps): ReactElement {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  return (
    <>
      <TabHeader title={t('title')}>
        {pins.length > 0 && (
          <IconButton
            icon="map-outline"
            label={t('showMap')}
            onPress={onShowMap}
          />
        )}
      </TabHeader>
      {subheader}
      <CardList
        data={venues}
        keyExtractor={venue => venue.id}
        ListHeaderComponent={
          unlocatedVenueCount > 0 ? (
            <UnlocatedVenuesRow count={unlocatedVenueCount} />
          ) : null
        }
        renderItem={({item: venue}) => (
          <MapVenueRow
            venue={venue}
            onPress={() => navigation.navigate('Venue', {venueId: venue.id})}
          />
        )}
      />
    </>
  );
}
