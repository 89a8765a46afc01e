import {resetDatabase} from '../../database/resetDatabase';
import {accountStorage} from '../../platform/keyValueStorage';
import {api} from '../../store/api';
import {cleanupFinished} from '../../store/sessionSlice';
import type {AppThunk} from '../../store/storeTypes';
import {deleteAttachmentFiles} from '../attachments/deleteAttachmentFiles';

/** Removes the account's records, files and caches. Dispatch it only while signed out. */
export function clearDeviceData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database, platform}) => {
    await resetDatabase(database);
    await deleteAttachmentFiles(platform.fileStorage);
    await platform.fileStorage.clearCache();
    await accountStorage.clear();
    dispatch(api.util.resetApiState());
    dispatch(cleanupFinished());
  };
}
