import type {ExtractionQuota} from '@stublight/domain/assistant/extractionSchemas';
import {useIsOnline, useIsPremium} from '../../store/hooks';
import {useGetExtractionQuotaQuery} from './extractionApi';

export interface ExtractionAvailability {
  /** Null for a premium account, and until the server answers. */
  remainingCount: number | null;
  isAvailable: boolean;
}

export function useExtractionQuota(): ExtractionAvailability & {
  isQuotaLoading: boolean;
  refetchQuota(): PromiseLike<{data?: ExtractionQuota}>;
} {
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const {
    data: quota,
    isLoading: isQuotaLoading,
    refetch: refetchQuota,
  } = useGetExtractionQuotaQuery();
  const remainingCount = isPremium ? null : (quota?.remainingCount ?? null);
  return {
    remainingCount,
    isAvailable: isOnline && remainingCount !== 0,
    isQuotaLoading,
    refetchQuota,
  };
}
