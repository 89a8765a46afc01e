// PLACEHOLDER
import type {ImageResizer} from '../ImageResizer';

export function createNativeImageResizer(): ImageResizer {
  return {} as ImageResizer;
}
