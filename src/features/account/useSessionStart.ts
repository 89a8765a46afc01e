import {useDatabase} from '@nozbe/watermelondb/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Session} from '@stublight/domain/account/authSchemas';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {isDatabaseOwner} from '../../database/databaseOwner';
import {countUnsyncedItems} from '../../database/queries/unsyncedQueries';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {useAppDispatch} from '../../store/hooks';
import type {AccountSwitchSheetProps} from './components/AccountSwitchSheet';
import {revokeToken} from './revokeToken';
import {startSession} from './startSession';

interface SessionStart {
  /** Starts `session`, or opens the sheet if that would discard another account's unsynced changes. */
  requestSessionStart: (session: Session) => Promise<void>;
  sheetProps: AccountSwitchSheetProps;
}

export function useSessionStart(): SessionStart {
  const {t} = useTranslation('auth');
  const reportUnexpectedError = useErrorReporter();
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [pendingSession, setPendingSession] = useState<Session | null>(null);

  function discardSession(session: Session): void {
    dispatch(revokeToken(session.token));
    navigation.popTo('SignIn');
  }

  function handleStartFailure(session: Session, error: unknown): void {
    reportUnexpectedError(error);
    showToast({message: t('startFailed')});
    discardSession(session);
  }

  async function startOrConfirmSession(session: Session): Promise<void> {
    const isOwner = await isDatabaseOwner(database, session.account.id);
    const unsyncedCounts = await countUnsyncedItems(database);
    if (isOwner || unsyncedCounts.length === 0)
      return dispatch(startSession(session));
    Keyboard.dismiss();
    setPendingSession(session);
  }

  return {
    requestSessionStart: session =>
      startOrConfirmSession(session).catch(error =>
        handleStartFailure(session, error),
      ),
    sheetProps: {
      session: pendingSession,
      onClose: () => setPendingSession(null),
      onConfirm: session =>
        dispatch(startSession(session)).catch(error =>
          handleStartFailure(session, error),
        ),
      onCancel: discardSession,
    },
  };
}
