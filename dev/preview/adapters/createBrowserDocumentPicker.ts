import type {
  DocumentKind,
  DocumentPicker,
} from '../../../src/platform/DocumentPicker';
import {pickBrowserFiles} from './pickBrowserFiles';

const ACCEPTED_EXTENSIONS: Record<DocumentKind, string> = {
  pdf: '.pdf',
  log: '*/*',
  zip: '.zip',
  booking: '.pdf,.eml,.pkpass,.ics,image/*',
};

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    pickDocument: async kind => {
      const [file] = await pickBrowserFiles({
        accept: ACCEPTED_EXTENSIONS[kind],
      });
      return file ?? null;
    },
  };
}
