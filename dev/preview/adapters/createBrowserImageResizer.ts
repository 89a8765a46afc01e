import type {ImageResizer} from '../../../src/platform/ImageResizer';
import {readBlob, writeTemporaryBlob} from './browserFiles';

export function createBrowserImageResizer(): ImageResizer {
  return {
    resizeToJpeg: async (uri, maxPixels) => {
      const image = await createImageBitmap(await readBlob(uri));
      const scale = Math.min(
        1,
        maxPixels / Math.max(image.width, image.height),
      );
      const canvas = new OffscreenCanvas(
        Math.max(1, Math.round(image.width * scale)),
        Math.max(1, Math.round(image.height * scale)),
      );
      canvas
        .getContext('2d')
        ?.drawImage(image, 0, 0, canvas.width, canvas.height);
      return writeTemporaryBlob(
        await canvas.convertToBlob({type: 'image/jpeg'}),
      );
    },
  };
}
