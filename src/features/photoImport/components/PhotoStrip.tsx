import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import type {PickedPhoto} from '../../attachments/readPhoto';

const TILE_COUNT = 5;

/** A square as wide as its parent. The original is decoded at that size. */
export function PhotoPreview({photo}: {photo: PickedPhoto}): ReactElement {
  const styles = useStyles();
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{uri: photo.uri}}
      resizeMethod="resize"
      style={styles.image}
    />
  );
}

export function PhotoStrip({photos}: {photos: PickedPhoto[]}): ReactElement {
  const {t} = useTranslation('attachments');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {range(TILE_COUNT).map(index => {
        const photo = photos[index];
        return (
          <View key={index} style={styles.tile}>
            {photo && <PhotoPreview photo={photo} />}
            {index === TILE_COUNT - 1 && photos.length > TILE_COUNT && (
              <View style={styles.overflow}>
                <AppText
                  variant="cardTitle"
                  color="artworkLight"
                  allowFontScaling={false}>
                  {t('moreCount', {count: photos.length - index})}
                </AppText>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {flexDirection: 'row', gap: 4},
  tile: {flex: 1},
  image: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.cardElevated,
  },
  overflow: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.overlay,
  },
}));
