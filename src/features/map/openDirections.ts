import {Linking, Platform} from 'react-native';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {buildDirectionsUrl} from '@stublight/domain/places/buildDirectionsUrl';

export async function openDirections(venue: VenueSummary): Promise<void> {
  await Linking.openURL(
    buildDirectionsUrl(venue, Platform.OS === 'ios' ? 'apple' : 'google'),
  );
}
