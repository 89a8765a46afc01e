import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {AttachmentPage} from './AttachmentPage';
import type {Size} from './ZoomableImage';

/** Only the current page and its neighbours mount, and so download their originals. */
const MOUNTED_PAGE_COUNT = 3;

interface AttachmentPagerProps {
  attachments: Attachment[];
  /** The pager scrolls to it only on mount. */
  currentIndex: number;
  onSwipe: (index: number) => void;
}

function PageList({
  attachments,
  currentIndex,
  frame,
  onSwipe,
}: AttachmentPagerProps & {frame: Size}): ReactElement {
  const [initialIndex] = useState(currentIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <FlatList
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      data={attachments}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={MOUNTED_PAGE_COUNT}
      getItemLayout={(_, index) => ({
        index,
        length: frame.width,
        offset: frame.width * index,
      })}
      onScroll={({nativeEvent}) => {
        const index = Math.round(nativeEvent.contentOffset.x / frame.width);
        if (index !== currentIndex) onSwipe(index);
      }}
      renderItem={({item, index}) => (
        <View aria-hidden={index !== currentIndex} style={frame}>
          <AttachmentPage
            attachment={item}
            frame={frame}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        </View>
      )}
    />
  );
}

export function AttachmentPager(props: AttachmentPagerProps): ReactElement {
  const [frame, setFrame] = useState<Size>();
  return (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        setFrame({width: layout.width, height: layout.height})
      }
      style={styles.pager}>
      {frame && <PageList key={frame.width} frame={frame} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1},
});
