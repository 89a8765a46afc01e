// PLACEHOLDER
import type {DocumentPicker} from '../DocumentPicker';

export function createNativeDocumentPicker(): DocumentPicker {
  return {} as DocumentPicker;
}
