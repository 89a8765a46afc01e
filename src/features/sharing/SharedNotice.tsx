import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {Notice} from '../../components/feedback/Notice';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {useSyncNow} from '../../sync/RecordSyncProvider';
import {useRevokeShareLinkMutation} from './sharingApi';

export function SharedNotice({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation('sharing');
  const showToast = useShowToast();
  const syncNow = useSyncNow();
  const [revokeShareLink] = useRevokeShareLinkMutation();
  const [confirmSheet, openConfirmSheet] = useSheet();

  async function stopSharing(): Promise<void> {
    const {error} = await revokeShareLink(concert.id);
    if (error) {
      showToast({message: t('stop.failed', {reason: getErrorMessage(error)})});
      return;
    }
    await syncNow();
    showToast({message: t('stop.done')});
  }

  if (concert.shareToken === null) return null;
  return (
    <>
      <Notice
        icon="link-variant"
        message={t('shared')}
        action={{label: t('stop.action'), onPress: openConfirmSheet}}
      />
      <ConfirmSheet
        {...confirmSheet}
        isDestructive
        title={t('stop.title')}
        message={t('stop.message')}
        confirmLabel={t('stop.confirm')}
        onConfirm={stopSharing}
      />
    </>
  );
}
