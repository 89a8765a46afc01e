export interface ZipArchiver {
  /** Packs the directory's content, with paths relative to it. */
  zipDirectory(directoryUri: string, zipUri: string): Promise<void>;
  /** Rejects for a damaged file, and for an entry whose path leaves `directoryUri`. */
  unzipFile(zipUri: string, directoryUri: string): Promise<void>;
}
