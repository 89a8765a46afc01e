import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../primitives/AppText';
import {Button} from '../primitives/Button';
import {Sheet, type SheetState} from './Sheet';
import {useDeferredSheetAction} from './useDeferredSheetAction';

interface ConfirmSheetProps extends SheetState {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const {t} = useTranslation();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      onHidden={onHidden}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeThenRun(onConfirm)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <AppText color="textSubtle">{message}</AppText>
      {children}
    </Sheet>
  );
}
