import type {Session} from '@stublight/domain/account/authSchemas';
import {isDatabaseOwner, setDatabaseOwner} from '../../database/databaseOwner';
import {requestFullSync} from '../../database/replication/fullSync';
import {capabilitiesApi} from '../../store/capabilitiesApi';
import {sessionStarted} from '../../store/sessionSlice';
import type {AppThunk} from '../../store/storeTypes';
import {clearDeviceData} from './clearDeviceData';

/** Keeps the device's data, with its unsynced queue, only if it belongs to the session's account. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, {database}) => {
    const capabilities =
      capabilitiesApi.endpoints.getCapabilities.select()(getState()).data;
    const isNewOwner = !(await isDatabaseOwner(database, session.account.id));
    if (isNewOwner) {
      await dispatch(clearDeviceData());
      await setDatabaseOwner(database, session.account.id);
    } else {
      // A restore from backup expires every session, and the server then lacks recent records.
      await requestFullSync(database);
    }
    const isOnboarding =
      isNewOwner &&
      capabilities?.music === true &&
      !session.account.musicLinked;
    dispatch(sessionStarted({...session, isOnboarding}));
  };
}
