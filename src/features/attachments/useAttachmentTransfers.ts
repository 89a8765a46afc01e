import {useDatabase} from '@nozbe/watermelondb/react';
import {millisecondsInHour} from 'date-fns/constants';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {usePlatform} from '../../platform/PlatformContext';
import {useAccount, useAppDispatch, useCanReachApi} from '../../store/hooks';
import {downloadUpcomingTickets} from '../../sync/attachmentDownloads';
import {
  requeueFailedUploads,
  uploadPendingAttachments,
} from '../../sync/attachmentUploads';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {deleteOrphanedFiles} from './deleteAttachmentFiles';

const ATTACHMENT_TABLES: TableName[] = ['attachments'];
const TICKET_TABLES: TableName[] = ['attachments', 'concerts'];

/** The tasks are separate, so that a long upload delays no ticket download. */
export function useAttachmentTransfers(): void {
  const dispatch = useAppDispatch();
  const database = useDatabase();
  const {fileStorage} = usePlatform();
  const canReachApi = useCanReachApi();
  const isSignedIn = useAccount() !== null;

  useBackgroundTask(signal => dispatch(uploadPendingAttachments(signal)), {
    tables: ATTACHMENT_TABLES,
    isEnabled: canReachApi,
    intervalMs: millisecondsInHour,
  });
  useBackgroundTask(() => requeueFailedUploads(database, Date.now()), {
    isEnabled: canReachApi,
    intervalMs: millisecondsInHour,
  });
  useBackgroundTask(
    signal => dispatch(downloadUpcomingTickets(Date.now(), signal)),
    {
      tables: TICKET_TABLES,
      isEnabled: canReachApi,
    },
  );
  useBackgroundTask(() => deleteOrphanedFiles(database, fileStorage), {
    tables: ATTACHMENT_TABLES,
    isEnabled: isSignedIn,
  });
}
