import {noop} from 'es-toolkit';
import {useEffect, useState, type ReactElement} from 'react';
import {Image, View, type ImageSize} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {IconTile} from '../../../components/primitives/IconTile';
import type {TicketFile} from '../../../routes';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {BookingTile} from './BookingTile';

/** The view takes the image's shape, so that white shows only through its transparent parts. */
function TicketImage({uri}: {uri: string}): ReactElement {
  const styles = useStyles();
  const [frame, setFrame] = useState<ImageSize>({width: 0, height: 0});
  const [size, setSize] = useState<ImageSize>();
  useEffect(() => {
    Image.getSize(uri, (width, height) => setSize({width, height}), noop);
  }, [uri]);
  const scale = size
    ? Math.min(frame.width / size.width, frame.height / size.height)
    : 0;
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}>
      {size ? (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{uri}}
          resizeMode="contain"
          resizeMethod="resize"
          style={[
            styles.image,
            {width: scale * size.width, height: scale * size.height},
          ]}
        />
      ) : (
        <IconTile icon="image-outline" tone="neutral" />
      )}
    </View>
  );
}

/** Fills its parent with an image, or with the illustration and name of another file. */
export function TicketPreview({
  file: {uri, fileName, format},
}: {
  file: TicketFile;
}): ReactElement {
  const styles = useStyles();
  if (format === 'image') return <TicketImage key={uri} uri={uri} />;
  return (
    <View style={styles.frame}>
      {format === 'other' ? (
        <IconTile icon="file-question-outline" tone="neutral" size={72} />
      ) : (
        <BookingTile format={format} style={styles.tile} />
      )}
      <AppText variant="caption" color="textSubtle" numberOfLines={1}>
        {fileName}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10},
  image: {
    position: 'absolute',
    borderRadius: 8,
    backgroundColor: colors.artworkLight,
  },
  tile: {
    flexShrink: 0,
    margin: 20,
    transform: [{scale: 1.4}, {rotate: '-4deg'}],
  },
}));
