// PLACEHOLDER
import type {ImagePicker} from '../ImagePicker';

export function createNativeImagePicker(): ImagePicker {
  return {} as ImagePicker;
}
