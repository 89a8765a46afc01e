import type {PickedFile} from './PickedFile';

export type DocumentKind = 'pdf' | 'log' | 'zip' | 'booking';

export interface DocumentPicker {
  /** Resolves with null when the user cancels. A provider can ignore `kind`, so check the bytes. */
  pickDocument(kind: DocumentKind): Promise<PickedFile | null>;
}
