import type {FileResponse, FileTransfer} from '../src/platform/FileTransfer';

interface BlobStorage {
  readBlob(uri: string): Promise<Blob>;
  writeBlob(uri: string, blob: Blob): Promise<void>;
}

function toFileResponse({status, headers}: Response): FileResponse {
  return {status, retryAfter: headers.get('retry-after')};
}

export function createFetchFileTransfer({
  readBlob,
  writeBlob,
}: BlobStorage): FileTransfer {
  return {
    uploadFile: async ({method, url, headers, fileUri, signal}) => {
      const body = await readBlob(fileUri);
      const response = await fetch(url, {method, headers, body, signal});
      return {...toFileResponse(response), bodyText: await response.text()};
    },
    downloadFile: async ({url, headers, fileUri}) => {
      const response = await fetch(url, {headers});
      const blob = await response.blob();
      if (response.status === 200) await writeBlob(fileUri, blob);
      return toFileResponse(response);
    },
  };
}
