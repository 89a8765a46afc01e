import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVenueLocation} from '../../components/concerts/formatVenueLocation';
import {EntityFallback} from '../../components/entities/EntityFallback';
import {EntityRow} from '../../components/entities/EntityRow';
import {Section} from '../../components/layout/Section';
import {Button} from '../../components/primitives/Button';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useConcertSelection} from '../bulkEdit/useConcertSelection';
import {openDirections} from '../map/openDirections';
import {VenueMapSection} from '../map/VenueMapSection';
import {ConcertsSection} from './components/ConcertsSection';
import {EntityScreen} from './components/EntityScreen';
import {selectVenueDetails} from './queries/selectVenueDetails';

export function VenueScreen({
  route,
  navigation,
}: ScreenProps<'Venue'>): ReactElement {
  const {t} = useTranslation('venues');
  const selection = useConcertSelection();
  const details = useTimeDependentQuery(
    selectVenueDetails,
    route.params.venueId,
  );
  if (!details)
    return (
      <EntityFallback namespace="venues" isLoading={details === undefined} />
    );

  const {venue, history, mostSeenArtists} = details;
  const venueId = venue.id;
  return (
    <EntityScreen
      key={venueId}
      table="venues"
      entity={venue}
      history={history}
      selection={selection}
      subtitle={formatVenueLocation(venue)}
      menuActions={[
        {
          icon: 'map-marker-outline',
          title: t('changeLocation'),
          onPress: () => navigation.navigate('VenueLocation', {venueId}),
        },
        {
          icon: 'call-merge',
          title: t('merge.action'),
          subtitle: t('merge.hint'),
          onPress: () => navigation.navigate('MergeVenue', {venueId}),
        },
      ]}
      footerButtons={
        <Button
          icon="directions"
          label={t('directions')}
          onPress={() => openDirections(venue)}
          style={styles.button}
        />
      }>
      <ConcertsSection
        table="venues"
        entityId={venueId}
        history={history}
        selection={selection}
        draft={{values: {venue}}}
      />
      {mostSeenArtists.length > 0 && (
        <Section icon="account-music-outline" title={t('mostSeen')}>
          {mostSeenArtists.map(artist => (
            <EntityRow
              key={artist.id}
              table="artists"
              entity={artist}
              onPress={() => navigation.push('Artist', {artistId: artist.id})}
            />
          ))}
        </Section>
      )}
      <VenueMapSection venue={venue} hasDirections={false} />
    </EntityScreen>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
