import {rethrowAs} from '@stublight/domain/CodedError';
import type {AppThunk} from '../../store/storeTypes';
import {addAttachment, validateFile} from './addAttachment';
import type {PickedPhoto} from './readPhoto';

const MAX_PHOTO_PIXELS = 4096;

/** Stores a JPEG copy of `photo`, which has no EXIF data and so no position. Rejects as `addAttachment` does. */
export function addPhoto(
  concertId: string,
  photo: PickedPhoto,
): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    {platform: {fileStorage, imageResizer}},
  ) => {
    const source = {
      captureTime: photo.captureTime,
      sourceBytes: photo.byteCount,
    };
    const {mime} = await validateFile(fileStorage, photo);
    // A GIF has no EXIF data, and would lose its animation.
    if (mime === 'image/gif')
      return dispatch(addAttachment(concertId, photo, 'photo', source));

    const uri = await imageResizer
      .resizeToJpeg(photo.uri, MAX_PHOTO_PIXELS)
      .catch(rethrowAs('unreadable_image'));
    try {
      const copy = {
        uri,
        fileName: photo.fileName,
        byteCount: await fileStorage.getByteCount(uri),
      };
      await dispatch(addAttachment(concertId, copy, 'photo', source));
    } finally {
      await fileStorage.deletePath(uri);
    }
  };
}
