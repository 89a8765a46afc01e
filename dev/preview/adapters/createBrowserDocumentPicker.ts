// PLACEHOLDER
import type {DocumentPicker} from '../../../src/platform/DocumentPicker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {} as DocumentPicker;
}
