import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {BLOCK_ENTRY_COUNTS} from '../diaryItems';
import type {BlockProps} from './BlockProps';
import {EntryButton} from './EntryButton';
import {PhotoTile} from './PhotoTile';

const TILE_GAP = 2;
const TOP_ROW_TILE_COUNT = 3;

/** One large tile beside two small ones, above a row of three. The large tile changes sides from block to block. */
export function PhotoBlock({
  block,
  entries,
  selection,
}: BlockProps): ReactElement {
  const styles = useStyles();
  const tileCount = entries?.length ?? block.limit;
  const isMirrored =
    (block.offset / BLOCK_ENTRY_COUNTS.photos + block.year) % 2 === 1;
  const tiles = range(tileCount).map(index => {
    const entry = entries?.[index];
    if (entry === undefined) return <View key={index} style={styles.tile} />;
    return (
      <EntryButton
        key={index}
        concerts={entry.concerts}
        selection={selection}
        style={styles.tile}>
        <PhotoTile entry={entry} isLarge={index === 0} />
      </EntryButton>
    );
  });

  return (
    <View style={styles.mosaic}>
      <View style={[styles.topRow, isMirrored && styles.mirroredRow]}>
        <View style={styles.largeCell}>{tiles[0]}</View>
        {tileCount > 1 && (
          <View style={styles.column}>
            {tiles.slice(1, TOP_ROW_TILE_COUNT)}
          </View>
        )}
      </View>
      {tileCount > TOP_ROW_TILE_COUNT && (
        <View style={styles.bottomRow}>{tiles.slice(TOP_ROW_TILE_COUNT)}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mosaic: {
    gap: TILE_GAP,
    paddingBottom: TILE_GAP,
  },
  topRow: {aspectRatio: 3 / 2, flexDirection: 'row', gap: TILE_GAP},
  mirroredRow: {flexDirection: 'row-reverse'},
  bottomRow: {aspectRatio: 3, flexDirection: 'row', gap: TILE_GAP},
  // The basis is the gap that two small tiles would have between them.
  largeCell: {flexGrow: 2, flexBasis: TILE_GAP},
  column: {flex: 1, gap: TILE_GAP},
  tile: {flex: 1, overflow: 'hidden', backgroundColor: colors.card},
}));
