import {useState} from 'react';
import type {Extraction} from '@stublight/domain/assistant/extractionSchemas';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {getErrorCode} from '../../errors/getErrorCode';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ConcertDraft} from '../../routes';
import {
  useExtractionQuota,
  type ExtractionAvailability,
} from './useExtractionQuota';

export interface ExtractionInput {
  source: 'description' | 'scan';
  /** What the form keeps if the extraction fails. */
  fallbackValues: ConcertDraft['values'];
  extract(today: string): Promise<Extraction>;
}

interface ExtractionState extends ExtractionAvailability {
  isExtracting: boolean;
  /** Replaces the screen with the concert form, whether or not the extraction succeeds. */
  openDraft(input: ExtractionInput): Promise<void>;
}

export function useExtraction(): ExtractionState {
  const navigation = useAppNavigation();
  const reportUnexpectedError = useErrorReporter();
  const showToast = useShowToast();
  const {remainingCount, isAvailable, refetchQuota} = useExtractionQuota();
  const [isExtracting, setIsExtracting] = useState(false);

  function openForm(draft: ConcertDraft): void {
    navigation.replace('AddConcert', {draft});
  }

  function handleFailure(
    error: unknown,
    {fallbackValues}: ExtractionInput,
  ): void {
    showToast({message: getErrorMessage(error, 'extraction')});
    if (getErrorCode(error) === 'extraction_quota_exceeded') refetchQuota();
    else
      openForm({
        values: fallbackValues,
        source: 'failedExtraction',
      });
  }

  async function openDraft(input: ExtractionInput): Promise<void> {
    const {source, extract} = input;
    setIsExtracting(true);
    // The user can close the screen during the request.
    try {
      const extraction = await extract(getDeviceLocalDate(Date.now()));
      if (navigation.isFocused()) openForm({...extraction, source});
    } catch (error) {
      reportUnexpectedError(error);
      if (navigation.isFocused()) handleFailure(error, input);
    }
    setIsExtracting(false);
  }

  return {
    remainingCount,
    isAvailable,
    isExtracting,
    openDraft,
  };
}
