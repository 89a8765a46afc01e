import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {useAppNavigation} from '../../../components/useAppNavigation';

interface DuplicateSheetProps extends SheetState {
  concert: ResolvedConcert;
  onSaveAnyway: () => void;
}

export function DuplicateSheet({
  concert,
  onSaveAnyway,
  ...sheetState
}: DuplicateSheetProps): ReactElement {
  const {t} = useTranslation('concertForm', {keyPrefix: 'duplicate'});
  const navigation = useAppNavigation();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  return (
    <Sheet
      {...sheetState}
      title={t('title')}
      onHidden={onHidden}
      footer={
        <>
          <Button label={t('skip')} onPress={sheetState.onClose} />
          <Button
            variant="secondary"
            label={t('keep')}
            onPress={() => closeThenRun(onSaveAnyway)}
          />
        </>
      }>
      <AppText color="textSubtle">{t('message')}</AppText>
      <ConcertRow
        concert={concert}
        onPress={() =>
          closeThenRun(() =>
            navigation.push('ConcertDetail', {concertId: concert.id}),
          )
        }
      />
    </Sheet>
  );
}
