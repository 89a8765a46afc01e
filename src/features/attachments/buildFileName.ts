import {MAX_NAME_LENGTH} from '@stublight/domain/limits';

/** A picker can keep the extension of an image that it has converted. */
export function buildFileName(pickedName: string, extension: string): string {
  const suffix = `.${extension}`;
  const baseName = pickedName.replace(/\.[a-z]{3,4}$/i, '');
  return baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}
