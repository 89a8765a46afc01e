import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_BOOKING_TEXT_LENGTH} from '@stublight/domain/assistant/extractionSchemas';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {TextExtractionScreen} from './components/TextExtractionScreen';
import {useReadBookingTextMutation} from './extractionApi';

export function PasteBookingScreen(): ReactElement {
  const [readBookingText] = useReadBookingTextMutation();
  return (
    <TextExtractionScreen
      keyPrefix="paste"
      maxLength={MAX_BOOKING_TEXT_LENGTH}
      inputStyle={styles.input}
      buildInput={text => ({
        source: 'scan',
        fallbackValues: {},
        extract: today =>
          readBookingText({
            text,
            today,
            timezone: getDeviceTimezone(),
          }).unwrap(),
      })}
    />
  );
}

const styles = StyleSheet.create({
  input: {height: 280},
});
