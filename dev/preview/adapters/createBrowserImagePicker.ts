// PLACEHOLDER
import type {ImagePicker} from '../../../src/platform/ImagePicker';

export function createBrowserImagePicker(): ImagePicker {
  return {} as ImagePicker;
}
