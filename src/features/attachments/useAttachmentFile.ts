import {useEffect, useState} from 'react';
import type {FileVariant} from '@stublight/domain/attachments/fileSchemas';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {useAppDispatch, useCanReachApi} from '../../store/hooks';
import {ensureAttachmentFile} from '../../sync/attachmentDownloads';

const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

/** Both fields are undefined while the file loads. */
interface FileOutcome {
  uri?: string;
  error?: unknown;
}

/** Downloads a file that the device lacks, and tries again on reconnect or when its upload ends. */
export function useAttachmentFile(
  {storageKey, mime, kind, uploadState}: Attachment,
  requestedVariant: FileVariant,
): FileOutcome & {retryDownload: () => void} {
  // A thumbnail is a JPEG, in which Android turns transparency black.
  const variant =
    kind === 'ticket' && TRANSPARENT_MIME_TYPES.includes(mime)
      ? 'original'
      : requestedVariant;
  const dispatch = useAppDispatch();
  const canReachApi = useCanReachApi();
  const [outcome, setOutcome] = useState<FileOutcome & {storageKey: string}>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(ensureAttachmentFile({storageKey, mime}, variant)).then(
      uri => isCurrent && setOutcome({storageKey, uri}),
      (error: unknown) => isCurrent && setOutcome({storageKey, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [
    dispatch,
    storageKey,
    mime,
    variant,
    uploadState,
    canReachApi,
    retryCount,
  ]);

  function retryDownload(): void {
    setOutcome(undefined);
    setRetryCount(retryCount + 1);
  }

  return {...(outcome?.storageKey === storageKey && outcome), retryDownload};
}
