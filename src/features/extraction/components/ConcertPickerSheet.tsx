import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {Notice} from '../../../components/feedback/Notice';
import {ListSkeleton} from '../../../components/feedback/Skeleton';
import {SearchField} from '../../../components/forms/SearchField';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {selectConcertMatchPage} from '../../../database/search/searchPages';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';

const RESULT_RANGE = {offset: 0, limit: 12};

interface ConcertSearchProps {
  onSelect: (concert: ResolvedConcert) => void;
}

function ConcertSearch({onSelect}: ConcertSearchProps): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'picker'});
  const [text, setText] = useState('');
  const page = useTimeDependentQuery(
    selectConcertMatchPage,
    {filter: {}, text},
    RESULT_RANGE,
  );
  const concerts = page?.items.map(match => match.concert);
  return (
    <>
      <SearchField label={t('search')} value={text} onChangeText={setText} />
      {concerts === undefined && <ListSkeleton rowCount={3} />}
      {concerts?.length === 0 && <Notice tone="neutral" message={t('empty')} />}
      {concerts?.map(concert => (
        <ConcertRow key={concert.id} concert={concert} onPress={onSelect} />
      ))}
    </>
  );
}

export function ConcertPickerSheet({
  onSelect,
  ...sheetState
}: SheetState & ConcertSearchProps): ReactElement {
  const {t} = useTranslation('extraction');
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  return (
    <Sheet {...sheetState} title={t('picker.title')} onHidden={onHidden}>
      <ConcertSearch
        onSelect={concert => closeThenRun(() => onSelect(concert))}
      />
    </Sheet>
  );
}
