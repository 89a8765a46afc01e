import {apiErrorBodySchema} from '@stublight/domain/apiErrors';
import {
  MAX_SCAN_PIXELS,
  type Extraction,
} from '@stublight/domain/assistant/extractionSchemas';
import {CodedError} from '@stublight/domain/CodedError';
import {retryWhileRateLimited} from '../../http/retryWhileRateLimited';
import type {AppThunk} from '../../store/storeTypes';

function rethrowAs(code: string): (error: unknown) => never {
  return error => {
    throw new CodedError(code, String(error));
  };
}

/** Uploads a downsized JPEG of the image at `uri`, since the original can be HEIC or very large. */
export function scanImage(
  uri: string,
  today: string,
): AppThunk<Promise<Extraction>> {
  return async (_dispatch, getState, {apiUrl, platform}) => {
    const fileUri = await platform.imageResizer
      .resizeToJpeg(uri, MAX_SCAN_PIXELS)
      .catch(rethrowAs('undecodable_image'));
    const {status, bodyText} = await retryWhileRateLimited(() =>
      platform.fileTransfer.uploadFile({
        method: 'POST',
        url: `${apiUrl}/assistant/scans?today=${today}`,
        headers: {
          Authorization: `Bearer ${getState().session.token}`,
          'Content-Type': 'application/octet-stream',
        },
        fileUri,
      }),
    )
      .catch(rethrowAs('network_error'))
      .finally(() => platform.fileStorage.deletePath(fileUri));

    const body = JSON.parse(bodyText);
    if (status === 200) return body;
    const {code, message} = apiErrorBodySchema.parse(body);
    throw new CodedError(code, message);
  };
}
