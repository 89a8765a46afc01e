import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {BookingCard} from '../../extraction/BookingCard';
import {AddOptionGrid} from './AddOptionGrid';
import {AddPhotosCard} from './AddPhotosCard';

export function AddConcertSheet(sheetState: SheetState): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  return (
    <Sheet {...sheetState} title={t('addSheetTitle')} onHidden={onHidden}>
      <AddOptionGrid
        onSelect={route => closeThenRun(() => navigation.navigate(route))}
      />
      <BookingCard onSelect={closeThenRun} />
      <AddPhotosCard
        onPress={() => closeThenRun(() => navigation.navigate('AddPhotos'))}
      />
    </Sheet>
  );
}
