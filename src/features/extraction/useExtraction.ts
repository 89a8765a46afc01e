import {useState} from 'react';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ConcertDraft} from '../../routes';
import {getErrorCode} from '../../store/getErrorCode';
import {useIsOnline, useIsPremium} from '../../store/hooks';
import {useGetExtractionQuotaQuery} from './extractionApi';
import type {Extraction} from '@stublight/domain/assistant/extractionSchemas';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';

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
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const {data: quota, refetch: refetchQuota} = useGetExtractionQuotaQuery();
  const [isExtracting, setIsExtracting] = useState(false);
  const remainingCount = isPremium ? null : (quota?.remainingCount ?? null);

  function openForm(draft: ConcertDraft): void {
    if (navigation.isFocused()) navigation.replace('AddConcert', {draft});
  }

  async function openDraft({
    source,
    ticketImage,
    fallbackValues,
    extract,
  }: ExtractionInput): Promise<void> {
    setIsExtracting(true);
    try {
      openForm({
        ...(await extract(getDeviceLocalDate(Date.now()))),
        source,
        ticketImage,
      });
    } catch (error) {
      showToast({message: getErrorMessage(error, 'extraction')});
      if (
        getErrorCode(error) === 'extraction_quota_exceeded' &&
        navigation.isFocused()
      )
        refetchQuota();
      else
        openForm({
          values: fallbackValues,
          source: 'failedExtraction',
          ticketImage,
        });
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
