import {useState} from 'react';
import type {Extraction} from '@stublight/domain/assistant/extractionSchemas';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {getErrorCode} from '../../errors/getErrorCode';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ConcertDraft} from '../../routes';
import {useIsOnline, useIsPremium} from '../../store/hooks';
import {useGetExtractionQuotaQuery} from './extractionApi';

interface ExtractionInput extends Pick<ConcertDraft, 'ticketImage'> {
  source: 'description' | 'scan';
  /** What the form keeps if the extraction fails. */
  fallbackValues: ConcertDraft['values'];
  extract(today: string): Promise<Extraction>;
}

interface ExtractionState {
  /** Null for a premium account, and until the server answers. */
  remainingCount: number | null;
  isAvailable: boolean;
  isExtracting: boolean;
  /** Replaces the screen with the concert form, whether or not the extraction succeeds. */
  openDraft(input: ExtractionInput): Promise<void>;
}

export function useExtraction(): ExtractionState {
  const navigation = useAppNavigation();
  const reportUnexpectedError = useErrorReporter();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const {data: quota, refetch: refetchQuota} = useGetExtractionQuotaQuery();
  const [isExtracting, setIsExtracting] = useState(false);
  const remainingCount = isPremium ? null : (quota?.remainingCount ?? null);

  function openForm(draft: ConcertDraft): void {
    navigation.replace('AddConcert', {draft});
  }

  function handleFailure(
    error: unknown,
    {ticketImage, fallbackValues}: ExtractionInput,
  ): void {
    showToast({message: getErrorMessage(error, 'extraction')});
    if (getErrorCode(error) === 'extraction_quota_exceeded') refetchQuota();
    else
      openForm({
        values: fallbackValues,
        source: 'failedExtraction',
        ticketImage,
      });
  }

  async function openDraft(input: ExtractionInput): Promise<void> {
    const {source, ticketImage, extract} = input;
    setIsExtracting(true);
    // The user can close the screen during the request.
    try {
      const extraction = await extract(getDeviceLocalDate(Date.now()));
      if (navigation.isFocused())
        openForm({...extraction, source, ticketImage});
    } catch (error) {
      reportUnexpectedError(error);
      if (navigation.isFocused()) handleFailure(error, input);
    }
    setIsExtracting(false);
  }

  return {
    remainingCount,
    isAvailable: isOnline && remainingCount !== 0,
    isExtracting,
    openDraft,
  };
}
