import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_DESCRIPTION_LENGTH} from '@stublight/domain/limits';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {ModelConsentGate} from '../modelConsent/ModelConsentGate';
import {useAssistantOptions} from '../modelConsent/useAssistantOptions';
import {TextExtractionScreen} from './components/TextExtractionScreen';
import {useReadDescriptionMutation} from './extractionApi';

export function DescribeScreen(): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'describe'});
  const [readDescription] = useReadDescriptionMutation();
  const options = useAssistantOptions();
  return (
    <ModelConsentGate task="descriptions">
      <TextExtractionScreen
        keyPrefix="describe"
        maxLength={MAX_DESCRIPTION_LENGTH}
        inputStyle={styles.input}
        buildInput={text => ({
          source: 'description',
          fallbackValues: {notes: text},
          extract: today =>
            readDescription({
              ...options,
              text,
              today,
              timezone: getDeviceTimezone(),
            }).unwrap(),
        })}>
        <ListCard>
          <ListRow
            icon="calendar-blank-outline"
            title={t('tips.dateTitle')}
            subtitle={t('tips.dateExample')}
          />
          <ListRow
            icon="star-outline"
            title={t('tips.detailsTitle')}
            subtitle={t('tips.detailsExample')}
          />
        </ListCard>
      </TextExtractionScreen>
    </ModelConsentGate>
  );
}

const styles = StyleSheet.create({
  // Keeps the length error in view below a long text.
  input: {maxHeight: 220},
});
