import {isEqual} from 'es-toolkit';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {MAX_URL_LENGTH} from '@stublight/domain/limits';
import type {Coordinates} from '@stublight/domain/places/coordinates';
import {
  toVenueLocation,
  type VenueLocation,
} from '@stublight/domain/places/placeConversions';
import {getCoordinates, movePin} from '@stublight/domain/places/venueLocation';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {SearchField} from '../../../components/forms/SearchField';
import {Screen} from '../../../components/layout/Screen';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {usePlatform} from '../../../platform/PlatformContext';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {setVenueLocation} from '../setVenueLocation';
import {LocationResults} from './LocationResults';
import {PinEditor} from './PinEditor';

export function VenueLocationForm({
  venue,
}: {
  venue: VenueSummary;
}): ReactElement {
  const {t} = useTranslation('places');
  const navigation = useAppNavigation();
  const {haptics} = usePlatform();
  const runMutation = useDatabaseMutation();
  const [text, setText] = useState(
    venue.locationPrecision === 'none' ? venue.city : '',
  );
  const [chosenPlace, setChosenPlace] = useState<VenueLocation>();
  const [movedPin, setMovedPin] = useState<Coordinates>();
  const [isSaved, setIsSaved] = useState(false);

  const baseLocation = toVenueLocation(chosenPlace ?? venue);
  const location = movedPin ? movePin(baseLocation, movedPin) : baseLocation;
  const coordinates = getCoordinates(location);
  const hasChanges = !isEqual(location, toVenueLocation(venue));

  // `DiscardGuard` must render with `hasUnsavedChanges` false before `goBack`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function showOnMap(
    place: VenueLocation | undefined,
    pin?: Coordinates,
  ): void {
    Keyboard.dismiss();
    setText('');
    setChosenPlace(place);
    setMovedPin(pin);
  }

  async function saveLocation(): Promise<void> {
    const isWritten = await runMutation((database, nowMs) =>
      setVenueLocation(database, venue.id, location, nowMs),
    );
    if (!isWritten) return;
    haptics.playSuccess();
    setIsSaved(true);
  }

  return (
    <Screen
      title={venue.name}
      footer={
        <Button
          label={t('editor.save')}
          disabled={!hasChanges}
          onPress={saveLocation}
        />
      }>
      <View style={styles.content}>
        <SearchField
          label={t('editor.search')}
          maxLength={MAX_URL_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {coordinates && text === '' ? (
          <PinEditor
            location={location}
            coordinates={coordinates}
            onMove={setMovedPin}
          />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">
            <LocationResults
              text={text}
              onSelectPlace={showOnMap}
              onSelectCoordinates={pin => showOnMap(chosenPlace, pin)}
            />
          </ScrollView>
        )}
      </View>
      <DiscardGuard hasUnsavedChanges={hasChanges && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
