import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/primitives/IconButton';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {clearChat} from '../chatMessages';

export function ClearChatButton(): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const runMutation = useDatabaseMutation();
  const [sheet, openSheet] = useSheet();
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('clear.action')}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('common:clear')}
        onConfirm={() => runMutation(clearChat)}
      />
    </>
  );
}
