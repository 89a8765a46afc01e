import type {Session} from '@stublight/domain/account/authSchemas';
import {setDatabaseOwner} from '../../database/databaseOwner';
import {requestFullSync} from '../../database/replication/fullSync';
import {capabilitiesApi} from '../../store/capabilitiesApi';
import {sessionEnded, sessionStarted} from '../../store/sessionSlice';
import type {AppThunk} from '../../store/storeTypes';
import type {DiaryAction} from './chooseDiaryAction';
import {clearDeviceData} from './clearDeviceData';

export function startSession(
  session: Session,
  diaryAction: DiaryAction,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {database}) => {
    const capabilities =
      capabilitiesApi.endpoints.getCapabilities.select()(getState()).data;
    if (diaryAction === 'erase') {
      // Closes the diary's screens, which an expired session keeps open under Sign-in.
      if (getState().session.isExpired) dispatch(sessionEnded('expired'));
      await dispatch(clearDeviceData());
    } else {
      // A restore from backup expires every session, and the server then lacks recent records.
      await requestFullSync(database);
    }
    await setDatabaseOwner(database, session.account.id);
    const isOnboarding =
      diaryAction === 'erase' &&
      capabilities?.music === true &&
      !session.account.musicLinked;
    dispatch(sessionStarted({...session, isOnboarding}));
  };
}
