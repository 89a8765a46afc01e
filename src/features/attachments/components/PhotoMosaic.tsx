import {chunk} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {RADII} from '../../../theme/metrics';
import {AttachmentTile, OverflowTile} from './AttachmentTile';

export const MIN_MOSAIC_PHOTO_COUNT = 3;
const MAX_TILE_COUNT = 5;
const TILE_GAP = 3;

interface PhotoMosaicProps {
  photos: Attachment[];
  coverAttachmentId: string | null;
}

/** One tall tile beside up to four small ones. With more photos, the last tile opens them all. */
export function PhotoMosaic({
  photos,
  coverAttachmentId,
}: PhotoMosaicProps): ReactElement {
  const [tallTile, ...smallTiles] = photos
    .slice(0, MAX_TILE_COUNT)
    .map((photo, index) => {
      const hiddenCount = photos.length - index;
      return index === MAX_TILE_COUNT - 1 && hiddenCount > 1 ? (
        <OverflowTile
          key={photo.id}
          attachment={photo}
          hiddenCount={hiddenCount}
          totalCount={photos.length}
          style={styles.tile}
        />
      ) : (
        <AttachmentTile
          key={photo.id}
          attachment={photo}
          isCover={photo.id === coverAttachmentId}
          style={styles.tile}
        />
      );
    });
  return (
    <View style={styles.mosaic}>
      {tallTile}
      <View style={styles.column}>
        {chunk(smallTiles, Math.ceil(smallTiles.length / 2)).map(
          (rowTiles, index) => (
            <View key={index} style={styles.row}>
              {rowTiles}
            </View>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    aspectRatio: 1.72,
    flexDirection: 'row',
    gap: TILE_GAP,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  column: {flex: 1.32, gap: TILE_GAP},
  row: {flex: 1, flexDirection: 'row', gap: TILE_GAP},
  tile: {flex: 1},
});
