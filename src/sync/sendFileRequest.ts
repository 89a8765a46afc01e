import type {FileVariant} from '@stublight/domain/attachments/fileSchemas';
import {CodedError} from '@stublight/domain/CodedError';
import {retryWhileRateLimited} from '../http/retryWhileRateLimited';
import type {FileResponse} from '../platform/FileTransfer';
import {sessionExpired} from '../store/sessionSlice';
import type {AppThunk} from '../store/storeTypes';
import {getAttachmentPath, type AttachmentFileKey} from './attachmentPaths';

/** Transfers an attachment's file and resolves with the HTTP status. No response, or a 401, rejects. */
export function sendFileRequest(
  method: 'GET' | 'PUT',
  attachment: AttachmentFileKey,
  variant: FileVariant = 'original',
): AppThunk<Promise<number>> {
  return async (dispatch, getState, {apiUrl, platform}) => {
    const {fileStorage, fileTransfer} = platform;
    const {token} = getState().session;
    const url = `${apiUrl}/files/${attachment.storageKey}`;
    const headers = {Authorization: `Bearer ${token}`};
    const fileUri = fileStorage.getDocumentUri(
      getAttachmentPath(attachment, variant),
    );

    function transferFile(): Promise<FileResponse> {
      if (method === 'GET')
        return fileTransfer.downloadFile({
          url: `${url}?variant=${variant}`,
          headers,
          fileUri,
        });
      return fileTransfer.uploadFile({
        method,
        url,
        headers: {...headers, 'Content-Type': 'application/octet-stream'},
        fileUri,
      });
    }

    const {status} = await retryWhileRateLimited(transferFile).catch(
      (error: unknown) => {
        throw new CodedError(
          'network_error',
          `${method} request failed: ${String(error)}`,
        );
      },
    );
    if (status !== 401) return status;
    if (token === getState().session.token) dispatch(sessionExpired());
    throw new CodedError(
      'unauthenticated',
      `${method} request received status 401`,
    );
  };
}
