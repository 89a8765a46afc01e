import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useAppDispatch} from '../../../store/hooks';
import {revokeToken} from '../revokeToken';
import {startSession} from '../startSession';
import type {Session} from '@stublight/domain/account/authSchemas';

export interface AccountSwitchSheetProps {
  /** The session that awaits confirmation. Null closes the sheet. */
  session: Session | null;
  onClose: () => void;
}

export function AccountSwitchSheet({
  session,
  onClose,
}: AccountSwitchSheetProps): ReactElement {
  const {t} = useTranslation('auth', {keyPrefix: 'switchAccount'});
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {closeThenRun, onHidden} = useDeferredSheetAction(onClose);

  function confirmSwitch(): void {
    if (session) closeThenRun(() => dispatch(startSession(session)));
  }

  function cancelSwitch(): void {
    if (!session) return;
    dispatch(revokeToken(session.token));
    closeThenRun(() => navigation.popTo('SignIn'));
  }

  return (
    <Sheet
      title={t('title')}
      isOpen={session !== null}
      onClose={cancelSwitch}
      onHidden={onHidden}
      footer={
        <>
          <Button label={t('cancel')} onPress={cancelSwitch} />
          <Button
            variant="destructive"
            label={t('confirm')}
            onPress={confirmSwitch}
          />
        </>
      }>
      <AppText color="textSubtle">{t('message')}</AppText>
    </Sheet>
  );
}
