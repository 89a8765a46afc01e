import type {PickedFile} from './PickedFile';

/** Holds the files that other apps hand over, also those that launched the app. */
export interface FileInbox {
  /** Empties the inbox. */
  takeFiles(): Promise<PickedFile[]>;
  /** Calls `listener` when files may have arrived. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
