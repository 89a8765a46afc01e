import {createReader} from 'exifreader/core';
import {avif, heic, jpeg, png, webp} from 'exifreader/formats';
import {
  DateTimeOriginal,
  GPSLatitude,
  GPSLatitudeRef,
  GPSLongitude,
  GPSLongitudeRef,
} from 'exifreader/tags/exif';
import {detectFileFormat} from '@stublight/domain/attachments/fileFormats';
import type {PhotoMetadata} from '@stublight/domain/attachments/photoMatching';
import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import {coordinatesSchema} from '@stublight/domain/places/coordinates';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import type {FileStorage} from '../../platform/FileStorage';
import type {PickedFile} from '../../platform/PickedFile';

/** A JPEG's EXIF segment comes first and has at most 64 KB. */
const EXIF_BYTE_COUNT = 66 * 1024;

// The `gps` of exifreader/groups would make Metro bundle every other group too.
const exifReader = createReader({
  formats: [jpeg, heic, avif, png, webp],
  tags: [
    DateTimeOriginal,
    GPSLatitude,
    GPSLatitudeRef,
    GPSLongitude,
    GPSLongitudeRef,
  ],
});

export type PickedPhoto = PickedFile & PhotoMetadata;

function toSignedDegrees(
  angle: {description: unknown} | undefined,
  hemisphere: {value: string[]} | undefined,
): number | undefined {
  if (angle === undefined || hemisphere === undefined) return undefined;
  const sign = ['S', 'W'].includes(hemisphere.value.join('')) ? -1 : 1;
  return sign * Number(angle.description);
}

async function parseMetadata(bytes: Uint8Array): Promise<PhotoMetadata> {
  // The reader rejects a file without metadata, which is then an undated photo.
  const tags = await exifReader.load(bytes).catch(() => undefined);
  const exif = tags?.exif;
  const captureTime = exif?.DateTimeOriginal?.description.replace(
    /^(\d+):(\d+):(\d+) /,
    '$1-$2-$3T',
  );
  const lat = toSignedDegrees(exif?.GPSLatitude, exif?.GPSLatitudeRef);
  const lng = toSignedDegrees(exif?.GPSLongitude, exif?.GPSLongitudeRef);
  // Android redacts a position by writing zeros.
  const position = lat && {lat, lng};
  return {
    captureTime:
      recordSchemas.attachments.shape.captureTime.safeParse(captureTime).data ??
      null,
    coordinates: coordinatesSchema.safeParse(position).data ?? null,
  };
}

/** Adds the capture time and the position from an original's EXIF data. */
export async function readPhoto(
  fileStorage: FileStorage,
  file: PickedFile,
): Promise<PickedPhoto> {
  const header = await fileStorage.readBytes(file.uri, EXIF_BYTE_COUNT);
  const metadata = await parseMetadata(header);
  if (
    metadata.captureTime !== null ||
    detectFileFormat(header)?.mime === 'image/jpeg'
  )
    return {...file, ...metadata};
  // The other formats can store EXIF data after the pixels.
  const bytes = await fileStorage.readBytes(file.uri, MAX_ATTACHMENT_BYTES);
  return {...file, ...(await parseMetadata(bytes))};
}
