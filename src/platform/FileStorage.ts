/**
 * The app's private files. A `relativePath` is below the documents directory,
 * whose absolute location changes between app updates: store only relative paths.
 */
export interface FileStorage {
  getDocumentUri(relativePath: string): string;
  /** Returns a location for a file or directory that the system may delete later. */
  getCacheUri(relativePath: string): string;
  fileExists(uri: string): Promise<boolean>;
  getByteCount(uri: string): Promise<number>;
  /** Reads the whole file, or its first `maxByteCount` bytes. */
  readBytes(uri: string, maxByteCount?: number): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  /** Writes UTF-8, and creates missing parent directories. */
  writeText(uri: string, text: string): Promise<void>;
  /** Like `writeText`, for the bytes that `base64` encodes. */
  writeBase64(uri: string, base64: string): Promise<void>;
  /** Replaces the destination, and creates missing parent directories. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Returns no names for a missing directory. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing path is no error. */
  deletePath(uri: string): Promise<void>;
  /** Also deletes the copies that the pickers, the resizer and view captures have left. */
  clearCache(): Promise<void>;
}
