// PLACEHOLDER
import type {ImageResizer} from '../../../src/platform/ImageResizer';

export function createBrowserImageResizer(): ImageResizer {
  return {} as ImageResizer;
}
