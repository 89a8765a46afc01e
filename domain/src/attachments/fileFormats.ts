export interface FileFormat {
  mime: string;
  extension: string;
  /** Matches the start of a file, read as one character a byte. */
  signature: RegExp;
}

/** Leaves room for the blank lines that some servers put before a PDF's header. */
export const FILE_HEADER_BYTE_COUNT = 1024;

const FILE_FORMATS: FileFormat[] = [
  {mime: 'image/jpeg', extension: 'jpg', signature: /^\xff\xd8\xff/},
  {mime: 'image/png', extension: 'png', signature: /^\x89PNG\r\n/},
  {mime: 'image/gif', extension: 'gif', signature: /^GIF8[79]a/},
  {mime: 'image/webp', extension: 'webp', signature: /^RIFF.{4}WEBP/s},
  {mime: 'image/avif', extension: 'avif', signature: /^.{4}ftypavif/s},
  {
    mime: 'image/heic',
    extension: 'heic',
    signature: /^.{4}ftyp(hei[cx]|mif1)/s,
  },
  {
    mime: 'application/pdf',
    extension: 'pdf',
    signature: /^(\xef\xbb\xbf)?\s*%PDF-/,
  },
];

/** Returns undefined unless the bytes start an image or a PDF. */
export function detectFileFormat(bytes: Uint8Array): FileFormat | undefined {
  const header = String.fromCharCode(
    ...bytes.subarray(0, FILE_HEADER_BYTE_COUNT),
  );
  return FILE_FORMATS.find(format => format.signature.test(header));
}

export function getFileExtension(mime: string): string {
  return FILE_FORMATS.find(format => format.mime === mime)?.extension ?? 'bin';
}

export function isImage({mime}: {mime: string}): boolean {
  return mime.startsWith('image/');
}
