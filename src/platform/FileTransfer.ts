export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
}

export interface FileResponse {
  status: number;
  /** The `Retry-After` header. */
  retryAfter: string | null;
}

/** Streams between a file and the network. A network failure or timeout rejects. */
export interface FileTransfer {
  /** Sends the file's bytes as the request body. */
  uploadFile(
    request: FileRequest & {method: 'PUT' | 'POST'; signal?: AbortSignal},
  ): Promise<FileResponse & {bodyText: string}>;
  /** Creates the file only after a complete 200 response. */
  downloadFile(request: FileRequest): Promise<FileResponse>;
}
