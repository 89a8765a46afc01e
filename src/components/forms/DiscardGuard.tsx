import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {useSheet} from '../sheets/useSheet';
import {useAppNavigation} from '../useAppNavigation';

// A screen leaves through `replace` or `popTo` after it has saved.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the close button, a back gesture or Android's back button discards input. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [confirmSheet, openConfirmSheet] = useSheet();

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    if (!BACK_ACTION_TYPES.includes(action.type))
      return navigation.dispatch(action);
    setBlockedAction(action);
    openConfirmSheet();
  });

  return (
    <ConfirmSheet
      {...confirmSheet}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
