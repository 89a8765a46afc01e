import {getErrorCode} from '../../errors/getErrorCode';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {AppThunk} from '../../store/storeTypes';
import {addPhoto} from '../attachments/addPhoto';
import type {PhotoMatch} from './planPhotoImport';

export interface PhotoImportResult {
  /** The concert of each photo that was stored. */
  concertIds: string[];
  failures: {match: PhotoMatch; reason: string}[];
  /** The photos after a cancellation or a full disk. */
  skippedCount: number;
}

interface ImportOptions {
  signal: AbortSignal;
  onProgress: (doneCount: number) => void;
}

/** Stores one photo at a time, so that memory holds one image and a cancellation keeps the earlier ones. */
export function importPhotos(
  matches: PhotoMatch[],
  {signal, onProgress}: ImportOptions,
): AppThunk<Promise<PhotoImportResult>> {
  return async (dispatch, _getState, {reportUnexpectedError}) => {
    const queue = matches.flatMap(match =>
      match.photosToAdd.map(photo => ({match, photo})),
    );
    const result: PhotoImportResult = {
      concertIds: [],
      failures: [],
      skippedCount: queue.length,
    };
    for (const {match, photo} of queue) {
      if (signal.aborted) break;
      result.skippedCount -= 1;
      try {
        await dispatch(addPhoto(match.concert.id, photo));
        result.concertIds.push(match.concert.id);
      } catch (error) {
        reportUnexpectedError(error);
        result.failures.push({
          match,
          reason: getErrorMessage(error, 'attachments'),
        });
        if (getErrorCode(error) === 'storage_failed') break;
      }
      onProgress(queue.length - result.skippedCount);
    }
    return result;
  };
}
