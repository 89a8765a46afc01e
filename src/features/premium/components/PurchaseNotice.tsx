import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import type {PurchaseFlow} from '../usePurchaseFlow';

export function PurchaseNotice({
  flow: {status, error},
}: {
  flow: PurchaseFlow;
}): ReactElement | null {
  const {t} = useTranslation('premium');
  const isWaiting = status === 'pending' || status === 'unconfirmed';
  const hasMessage =
    isWaiting || status === 'cancelled' || status === 'nothingToRestore';
  const message = hasMessage ? t(`purchase.${status}`) : undefined;
  useAnnouncement(message);

  if (status === 'failed')
    return <Notice tone="error" message={getErrorMessage(error, 'premium')} />;
  if (message === undefined) return null;
  if (isWaiting) return <Notice icon="clock-outline" message={message} />;
  return <Notice tone="neutral" message={message} />;
}
