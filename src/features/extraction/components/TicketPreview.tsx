import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {IconTile} from '../../../components/primitives/IconTile';
import type {TicketFile} from '../../../routes';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {BookingTile} from './BookingTile';

/** Fills its parent with an image on white, or with the illustration and name of another file. */
export function TicketPreview({
  file: {uri, fileName, format},
}: {
  file: TicketFile;
}): ReactElement {
  const styles = useStyles();
  if (format === 'image')
    return (
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{uri}}
        resizeMode="contain"
        resizeMethod="resize"
        style={styles.image}
      />
    );
  return (
    <View style={styles.file}>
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
  image: {
    flex: 1,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.artworkLight,
  },
  file: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10},
  tile: {flexShrink: 0},
}));
