import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FREE_EXTRACTIONS_PER_MONTH} from '@stublight/domain/limits';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {PremiumPrompt} from '../../../components/feedback/PremiumPrompt';
import {useIsOnline} from '../../../store/hooks';

/** Says why extraction is unavailable, or how many free ones are left. */
export function AvailabilityNotice({
  remainingCount,
}: {
  remainingCount: number | null;
}): ReactElement | null {
  const {t} = useTranslation('extraction');
  const isOnline = useIsOnline();
  const total = FREE_EXTRACTIONS_PER_MONTH;
  if (!isOnline) return <OfflineNotice message={t('offline')} />;
  if (remainingCount === null) return null;
  if (remainingCount > 0)
    return (
      <Notice
        icon="creation"
        message={t('quota.remaining', {count: remainingCount, total})}
      />
    );
  return (
    <PremiumPrompt
      feature="extraction"
      title={t('quota.usedTitle')}
      message={t('quota.usedMessage')}
    />
  );
}
