import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {MusicLinkButton} from './MusicLinkButton';

export function LinkRequiredSheet({
  onLinked,
  ...sheetState
}: SheetState & {onLinked: () => void}): ReactElement {
  const {t} = useTranslation(['playlists', 'music']);
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  return (
    <Sheet
      {...sheetState}
      title={t('linkRequired.title')}
      onHidden={onHidden}
      footer={
        <>
          <MusicLinkButton onLinked={() => closeThenRun(onLinked)} />
          <Button
            variant="secondary"
            label={t('music:link.skip')}
            onPress={sheetState.onClose}
          />
        </>
      }>
      <AppText color="textSubtle">{t('linkRequired.message')}</AppText>
    </Sheet>
  );
}
