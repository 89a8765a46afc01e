import type {ConcertSelection} from '../../bulkEdit/useConcertSelection';
import type {DiaryBlock, DiaryEntry} from '../queries/selectDiaryEntries';

export interface BlockProps {
  block: DiaryBlock;
  /** Undefined while they load, when the block draws a skeleton of about their height. */
  entries: DiaryEntry[] | undefined;
  selection: ConcertSelection;
}
