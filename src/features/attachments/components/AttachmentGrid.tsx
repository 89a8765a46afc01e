import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Attachment, Concert} from '@stublight/domain/records/recordTypes';
import {AttachmentTile, OverflowTile} from './AttachmentTile';

const CELL_PADDING = 4;

interface AttachmentGridProps {
  concert: Concert;
  attachments: Attachment[];
  /** With more attachments than this, the last tile opens the full list. */
  maxTileCount?: number;
}

export function AttachmentGrid({
  concert,
  attachments,
  maxTileCount = Infinity,
}: AttachmentGridProps): ReactElement {
  const visibleAttachments =
    attachments.length > maxTileCount
      ? attachments.slice(0, maxTileCount - 1)
      : attachments;
  const hiddenAttachments = attachments.slice(visibleAttachments.length);
  return (
    <View style={styles.grid}>
      {visibleAttachments.map(attachment => (
        <View key={attachment.id} style={styles.cell}>
          <AttachmentTile
            attachment={attachment}
            isCover={attachment.id === concert.coverAttachmentId}
          />
        </View>
      ))}
      {hiddenAttachments[0] && (
        <View style={styles.cell}>
          <OverflowTile
            attachment={hiddenAttachments[0]}
            hiddenCount={hiddenAttachments.length}
            totalCount={attachments.length}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {width: '33.33%', padding: CELL_PADDING},
});
