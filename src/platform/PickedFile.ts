/** A file in a temporary location, which the system can delete at any time. */
export interface PickedFile {
  uri: string;
  fileName: string;
  byteCount: number;
}
