import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Session} from '@stublight/domain/account/authSchemas';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';

export interface AccountSwitchSheetProps {
  /** The session that awaits confirmation. Null closes the sheet. */
  session: Session | null;
  onClose: () => void;
  onConfirm: (session: Session) => void;
  onCancel: (session: Session) => void;
}

export function AccountSwitchSheet({
  session,
  onClose,
  onConfirm,
  onCancel,
}: AccountSwitchSheetProps): ReactElement {
  const {t} = useTranslation('auth', {keyPrefix: 'switchAccount'});
  const {closeThenRun, onHidden} = useDeferredSheetAction(onClose);

  function confirmSwitch(): void {
    if (session) closeThenRun(() => onConfirm(session));
  }

  function cancelSwitch(): void {
    if (session) closeThenRun(() => onCancel(session));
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
