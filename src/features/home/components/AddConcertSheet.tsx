import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {AddOptionGrid} from './AddOptionGrid';

export function AddConcertSheet(sheetState: SheetState): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  return (
    <Sheet {...sheetState} title={t('addConcert')} onHidden={onHidden}>
      <AddOptionGrid
        onSelect={route => closeThenRun(() => navigation.navigate(route))}
      />
    </Sheet>
  );
}
