import type {Database} from '@nozbe/watermelondb';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import type {DiaryView} from '../diaryItems';
import {
  selectDiaryEntries,
  type DiaryBlock,
} from '../queries/selectDiaryEntries';
import type {BlockProps} from './BlockProps';
import {PhotoBlock} from './PhotoBlock';
import {RowBlock} from './RowBlock';
import {StubBlock} from './StubBlock';

const BLOCK_COMPONENTS = {
  list: memo(RowBlock),
  stubs: memo(StubBlock),
  photos: memo(PhotoBlock),
};

async function selectBlockContent(
  database: Database,
  block: DiaryBlock,
  nowMs: number,
): Promise<Omit<BlockProps, 'selection'>> {
  return {block, entries: await selectDiaryEntries(database, block, nowMs)};
}

/** A recycled block hides its previous entries while it loads, so that the next ones reuse their components. */
export function EntryBlock({
  view,
  block,
  selection,
}: Omit<BlockProps, 'entries'> & {view: DiaryView}): ReactElement {
  const content = useTimeDependentQuery(selectBlockContent, block);
  const isLoading =
    content?.block.year !== block.year || content.block.offset !== block.offset;
  const Block = BLOCK_COMPONENTS[view];
  return (
    <>
      {isLoading && (
        <Block block={block} entries={undefined} selection={selection} />
      )}
      {content && (
        <View style={isLoading && styles.hidden}>
          <Block {...content} selection={selection} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
