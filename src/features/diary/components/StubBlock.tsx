import {clamp, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_STUB_FONT_SCALE} from '../../../components/concerts/StubText';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {BLOCK_ENTRY_COUNTS} from '../diaryItems';
import {
  layOutStubs,
  MAX_TICKET_TITLE_LENGTH,
  STUB_GAP,
  type StubKind,
} from '../layOutStubs';
import type {DiaryEntry} from '../queries/selectDiaryEntries';
import type {BlockProps} from './BlockProps';
import {Stub} from './stubs/Stub';

const MIN_TWO_COLUMN_WIDTH = 340;

function getFixedKind(entry: DiaryEntry | undefined): StubKind | undefined {
  if (entry === undefined) return undefined;
  if (entry.ticketImage) return 'scan';
  const {festivalName, headliner} = entry.concerts[0];
  if (festivalName) return 'pass';
  return headliner.name.length > MAX_TICKET_TITLE_LENGTH ? 'poster' : undefined;
}

export function StubBlock({
  block,
  entries,
  selection,
}: BlockProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const scale = clamp(fontScale, 1, MAX_STUB_FONT_SCALE);
  const columnCount = width / scale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const {frames, height} = layOutStubs(
    range(entries?.length ?? block.limit).map(index =>
      getFixedKind(entries?.[index]),
    ),
    {columnCount, hasLevelEnd: block.limit === BLOCK_ENTRY_COUNTS.stubs},
  );

  // Absolute positions keep the stubs in date order for a screen reader.
  return (
    <View style={[styles.wall, {height: height * scale}]}>
      {frames.map((frame, index) => {
        const entry = entries?.[index];
        return (
          <View
            key={index}
            style={[
              styles.frame,
              {
                top: frame.top * scale,
                left: `${(100 * frame.columnIndex) / columnCount}%`,
                width: `${100 / columnCount}%`,
                height: frame.height * scale,
              },
            ]}>
            {entry ? (
              <Stub kind={frame.kind} entry={entry} selection={selection} />
            ) : (
              <SkeletonBlock height={frame.height * scale} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {marginLeft: -STUB_GAP + 2, marginRight: -STUB_GAP / 2 - 1},
  frame: {
    position: 'absolute',
    marginTop: 5,
    paddingHorizontal: STUB_GAP / 2 - 1,
  },
});
