import {useDatabase} from '@nozbe/watermelondb/react';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {isDatabaseOwner} from '../../database/databaseOwner';
import {useAppDispatch} from '../../store/hooks';
import {countUnsyncedItems} from '../account/unsyncedQueries';
import type {AccountSwitchSheetProps} from './components/AccountSwitchSheet';
import {startSession} from './startSession';
import type {Session} from '@stublight/domain/account/authSchemas';

interface SessionStart {
  /** Starts `session`, or opens the sheet if that would discard another account's unsynced changes. */
  requestSessionStart: (session: Session) => Promise<void>;
  sheetProps: AccountSwitchSheetProps;
}

export function useSessionStart(): SessionStart {
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const [pendingSession, setPendingSession] = useState<Session | null>(null);

  async function requestSessionStart(session: Session): Promise<void> {
    const isOwner = await isDatabaseOwner(database, session.account.id);
    const unsyncedCounts = await countUnsyncedItems(database);
    if (isOwner || unsyncedCounts.length === 0)
      return dispatch(startSession(session));
    Keyboard.dismiss();
    setPendingSession(session);
  }

  return {
    requestSessionStart,
    sheetProps: {
      session: pendingSession,
      onClose: () => setPendingSession(null),
    },
  };
}
