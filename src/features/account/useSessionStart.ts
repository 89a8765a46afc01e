import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Session} from '@stublight/domain/account/authSchemas';
import {CodedError} from '@stublight/domain/CodedError';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {tokenDiscarded} from '../../store/sessionSlice';
import {chooseDiaryAction} from './chooseDiaryAction';
import type {AccountSwitchSheetProps} from './components/AccountSwitchSheet';
import {startSession} from './startSession';

interface SessionStart {
  /** Starts `session`, or opens the sheet if that would erase another account's diary. */
  requestSessionStart: (session: Session) => Promise<void>;
  sheetProps: AccountSwitchSheetProps;
}

export function useSessionStart(): SessionStart {
  const {t} = useTranslation('auth');
  const reportUnexpectedError = useErrorReporter();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [pendingSession, setPendingSession] = useState<Session | null>(null);

  function discardSession(session: Session): void {
    dispatch(tokenDiscarded(session.token));
    navigation.popTo('SignIn');
  }

  function handleStartFailure(session: Session, error: unknown): void {
    reportUnexpectedError(error);
    showToast({
      message:
        error instanceof CodedError ? getErrorMessage(error) : t('startFailed'),
    });
    discardSession(session);
  }

  async function startOrConfirmSession(session: Session): Promise<void> {
    const diaryAction = await dispatch(chooseDiaryAction(session.account));
    if (diaryAction !== 'ask')
      return dispatch(startSession(session, diaryAction));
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
        dispatch(startSession(session, 'erase')).catch(error =>
          handleStartFailure(session, error),
        ),
      onCancel: discardSession,
    },
  };
}
