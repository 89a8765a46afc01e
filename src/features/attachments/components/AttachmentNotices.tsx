import {countBy, groupBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {Notice} from '../../../components/feedback/Notice';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {useAppSelector} from '../../../store/hooks';
import {requeueFailedUploads} from '../../../sync/attachmentUploads';
import {UPLOAD_STATE_ICONS} from '../attachmentIcons';
import type {AdditionStatus} from '../useAddAttachments';

export function AdditionNotices({
  progress,
  refusals,
}: AdditionStatus): ReactElement {
  const {t} = useTranslation('attachments');
  const refusalsByReason = groupBy(refusals, refusal => refusal.reason);
  return (
    <>
      {progress && (
        <Notice icon="progress-download" message={t('adding', progress)} />
      )}
      {Object.entries(refusalsByReason).map(([reason, files]) => (
        <Notice
          key={reason}
          tone="error"
          message={t('refusal', {
            count: files.length,
            fileName: files[0]?.fileName,
            reason,
          })}
        />
      ))}
    </>
  );
}

export function UploadNotice({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement | null {
  const {t} = useTranslation(['attachments', 'common']);
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const isStorageFull = useAppSelector(state => state.sync.isStorageFull);
  const {failed: failedCount = 0, pending: pendingCount = 0} = countBy(
    attachments,
    attachment => attachment.uploadState,
  );
  if (failedCount > 0) {
    return (
      <Notice
        tone="warning"
        icon={UPLOAD_STATE_ICONS.failed}
        message={t('failedUploads', {count: failedCount})}
        action={{
          label: t('common:retry'),
          onPress: () => runMutation(requeueFailedUploads),
        }}
      />
    );
  }
  if (pendingCount === 0) return null;
  if (isStorageFull) {
    return (
      <Notice
        tone="warning"
        icon={UPLOAD_STATE_ICONS.failed}
        message={t('storageFull', {count: pendingCount})}
        action={{
          label: t('viewStorage'),
          onPress: () => navigation.navigate('SyncStatus'),
        }}
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon={UPLOAD_STATE_ICONS.pending}
      message={t('pendingUploads', {count: pendingCount})}
    />
  );
}
