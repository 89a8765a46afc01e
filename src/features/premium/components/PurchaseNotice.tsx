import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import type {PurchaseFlow} from '../usePurchaseFlow';

const RESULT_STATUSES = [
  'pending',
  'unconfirmed',
  'cancelled',
  'nothingToRestore',
  'failed',
] as const;

type PurchaseResultStatus = (typeof RESULT_STATUSES)[number];

export function findResultStatus(
  flow: PurchaseFlow,
): PurchaseResultStatus | undefined {
  return RESULT_STATUSES.find(status => status === flow.status);
}

export function PurchaseNotice({
  status,
  error,
}: {
  status: PurchaseResultStatus;
  error: unknown;
}): ReactElement {
  const {t} = useTranslation('premium');
  const message = status === 'failed' ? undefined : t(`purchase.${status}`);
  useAnnouncement(message);

  if (message === undefined)
    return <Notice tone="error" message={getErrorMessage(error, 'premium')} />;
  if (status === 'pending' || status === 'unconfirmed')
    return <Notice icon="clock-outline" message={message} />;
  return <Notice tone="neutral" message={message} />;
}
