import Resizer from '@bam.tech/react-native-image-resizer';
import type {ImageResizer} from '../ImageResizer';

const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

export function createNativeImageResizer(): ImageResizer {
  return {
    resizeToJpeg: async (uri, maxPixels) => {
      const image = await Resizer.createResizedImage(
        uri,
        maxPixels,
        maxPixels,
        'JPEG',
        JPEG_QUALITY,
        ROTATION_DEGREES,
        null,
        KEEPS_METADATA,
        {mode: 'contain', onlyScaleDown: true},
      );
      return image.uri;
    },
  };
}
