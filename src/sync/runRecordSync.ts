import {syncRecords} from '../database/replication/syncRecords';
import {getErrorCode} from '../errors/getErrorCode';
import {handleSessionError} from '../store/handleSessionError';
import type {AppThunk} from '../store/storeTypes';
import {
  syncFailed,
  syncProgressed,
  syncStarted,
  syncSucceeded,
} from '../store/syncSlice';
import {createFileCheck} from './attachmentPaths';
import {createPageLimits, createSyncTransport} from './syncTransport';

/** Outlives a run, so that the retry after a failure uses smaller pages. */
const pageLimits = createPageLimits();

/** Syncs the signed-in account and reports the outcome to the store. */
export function runRecordSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiUrl, database, platform}) => {
    const {token} = getState().session;
    const isSameSession = (): boolean => getState().session.token === token;
    const transport = createSyncTransport(() => {
      // The database can belong to another account by now.
      if (!isSameSession()) throw new Error('The session changed during sync');
      return {apiUrl, token};
    }, pageLimits);

    dispatch(syncStarted());
    try {
      const rejections = await syncRecords(database, transport, {
        onProgress: fraction => dispatch(syncProgressed(fraction)),
        hasFile: createFileCheck(platform.fileStorage),
      });
      if (isSameSession())
        dispatch(syncSucceeded({rejections, nowMs: Date.now()}));
    } catch (error) {
      if (!isSameSession()) return;
      const errorCode = getErrorCode(error);
      dispatch(syncFailed(errorCode));
      handleSessionError(dispatch, errorCode);
      throw error;
    }
  };
}
