import {attempt} from 'es-toolkit';
import {
  MAX_SCAN_BYTES,
  MAX_SCAN_PIXELS,
  type TicketExtraction,
} from '@stublight/domain/assistant/extractionSchemas';
import type {TicketMatch} from '@stublight/domain/assistant/matchTicket';
import {needsJpegCopy} from '@stublight/domain/assistant/ticketFormats';
import {FILE_HEADER_BYTE_COUNT} from '@stublight/domain/attachments/fileFormats';
import {CodedError, rethrowAs} from '@stublight/domain/CodedError';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  getDeviceLocalDate,
  getDeviceTimezone,
} from '@stublight/domain/time/timezones';
import {retryWhileRateLimited} from '../../http/retryWhileRateLimited';
import {unwrapResponse} from '../../http/sendApiRequest';
import type {FileStorage} from '../../platform/FileStorage';
import type {PickedFile} from '../../platform/PickedFile';
import type {ConcertDraft, TicketFile} from '../../routes';
import type {AppThunk} from '../../store/storeTypes';
import {assertAttachmentSize} from '../attachments/addAttachment';
import {selectHasModelConsent} from '../modelConsent/modelConsent';
import {selectTicketMatch} from './queries/selectTicketMatch';
import {isAttachable} from './ticketFiles';

export interface TicketScan {
  draft: ConcertDraft;
  /** The diary's concert that the ticket is for. */
  match?: TicketMatch;
}

function uploadFile(
  fileUri: string,
  signal: AbortSignal,
): AppThunk<Promise<TicketExtraction>> {
  return async (_dispatch, getState, {apiUrl, platform}) => {
    const timezone = encodeURIComponent(getDeviceTimezone());
    const {status, bodyText} = await retryWhileRateLimited(() =>
      platform.fileTransfer.uploadFile({
        method: 'POST',
        url: `${apiUrl}/assistant/scans?today=${getDeviceLocalDate(Date.now())}&timezone=${timezone}&hasModelConsent=${selectHasModelConsent(getState())}`,
        headers: {
          Authorization: `Bearer ${getState().session.token}`,
          'Content-Type': 'application/octet-stream',
        },
        fileUri,
        signal,
      }),
    ).catch(rethrowAs('network_error'));

    const [, body] = attempt((): unknown => JSON.parse(bodyText));
    return unwrapResponse(status, body ?? undefined);
  };
}

/** Sends a photo as a downsized JPEG, since the original can be HEIC or very large. */
function requestExtraction(
  {uri, byteCount}: PickedFile,
  signal: AbortSignal,
): AppThunk<Promise<TicketExtraction>> {
  return async (
    dispatch,
    _getState,
    {platform: {fileStorage, imageResizer}},
  ) => {
    assertAttachmentSize(byteCount);
    const header = await fileStorage.readBytes(uri, FILE_HEADER_BYTE_COUNT);
    if (needsJpegCopy(header, byteCount)) {
      const jpegUri = await imageResizer
        .resizeToJpeg(uri, MAX_SCAN_PIXELS)
        .catch(rethrowAs('undecodable_image'));
      return dispatch(uploadFile(jpegUri, signal)).finally(() =>
        fileStorage.deletePath(jpegUri),
      );
    }
    if (byteCount > MAX_SCAN_BYTES)
      throw new CodedError(
        'body_too_large',
        `byteCount ${byteCount} exceeds MAX_SCAN_BYTES ${MAX_SCAN_BYTES}`,
      );
    return dispatch(uploadFile(uri, signal));
  };
}

async function storeTemporaryFile(
  fileStorage: FileStorage,
  {fileName, base64}: {fileName: string; base64: string},
): Promise<PickedFile> {
  const uri = fileStorage.getCacheUri(createRandomId());
  await fileStorage.writeBase64(uri, base64);
  const byteCount = await fileStorage.getByteCount(uri);
  return {uri, fileName, byteCount};
}

export function scanTicket(
  file: TicketFile,
  signal: AbortSignal,
): AppThunk<Promise<TicketScan>> {
  return async (dispatch, _getState, {database, platform}) => {
    const extraction = await dispatch(requestExtraction(file, signal));
    const {values, uncertainFields, attachments = []} = extraction;
    const ticketFiles = isAttachable(file)
      ? [file]
      : await Promise.all(
          attachments.map(attachment =>
            storeTemporaryFile(platform.fileStorage, attachment),
          ),
        );
    return {
      draft: {values, uncertainFields, source: 'scan', ticketFiles},
      match: await selectTicketMatch(database, extraction, Date.now()),
    };
  };
}
