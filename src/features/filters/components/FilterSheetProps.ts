import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {SheetState} from '../../../components/sheets/Sheet';

export interface FilterSheetProps extends SheetState {
  title: string;
  filter: ConcertFilter;
  /** Takes the conditions that change. An undefined value removes its condition. */
  onChange: (conditions: ConcertFilter) => void;
}
