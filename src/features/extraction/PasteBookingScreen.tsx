import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_BOOKING_TEXT_LENGTH} from '@stublight/domain/assistant/extractionSchemas';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {ModelConsentGate} from '../modelConsent/ModelConsentGate';
import {useAssistantOptions} from '../modelConsent/useAssistantOptions';
import {TextExtractionScreen} from './components/TextExtractionScreen';
import {useReadBookingTextMutation} from './extractionApi';

export function PasteBookingScreen(): ReactElement {
  const [readBookingText] = useReadBookingTextMutation();
  const options = useAssistantOptions();
  return (
    <ModelConsentGate task="scans">
      <TextExtractionScreen
        keyPrefix="paste"
        maxLength={MAX_BOOKING_TEXT_LENGTH}
        inputStyle={styles.input}
        buildInput={text => ({
          source: 'scan',
          fallbackValues: {},
          extract: today =>
            readBookingText({
              ...options,
              text,
              today,
              timezone: getDeviceTimezone(),
            }).unwrap(),
        })}
      />
    </ModelConsentGate>
  );
}

const styles = StyleSheet.create({
  input: {height: 280},
});
