import type {ReactElement} from 'react';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import type {DiaryView} from '../diaryItems';
import {selectDiaryEntries} from '../queries/selectDiaryEntries';
import type {BlockProps} from './BlockProps';
import {PhotoBlock} from './PhotoBlock';
import {RowBlock} from './RowBlock';
import {StubBlock} from './StubBlock';

const BLOCK_COMPONENTS = {list: RowBlock, stubs: StubBlock, photos: PhotoBlock};

export function EntryBlock({
  view,
  block,
  selection,
}: Omit<BlockProps, 'entries'> & {view: DiaryView}): ReactElement {
  const entries = useTimeDependentQuery(selectDiaryEntries, block);
  const Block = BLOCK_COMPONENTS[view];
  return <Block block={block} entries={entries} selection={selection} />;
}
