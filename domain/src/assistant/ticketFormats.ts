import {
  detectFileFormat,
  FILE_HEADER_BYTE_COUNT,
} from '../attachments/fileFormats';
import {MAX_SCAN_BYTES} from './extractionSchemas';

export type BookingFormat = 'pdf' | 'email' | 'pass' | 'calendar';

const MAIL_HEADER_PATTERN =
  /^(?:received|return-path|delivered-to|mime-version|message-id|content-type|from|subject|x-[\w-]+):/im;

/** Goes by content, since mail and messaging apps rename files. Any ZIP archive counts as a pass. */
export function detectBookingFormat(
  bytes: Uint8Array,
): BookingFormat | undefined {
  if (detectFileFormat(bytes)?.extension === 'pdf') return 'pdf';
  const header = String.fromCharCode(
    ...bytes.subarray(0, FILE_HEADER_BYTE_COUNT),
  ).replace(/^(\xef\xbb\xbf)?\s*/, '');
  if (header.startsWith('PK\x03\x04')) return 'pass';
  if (/^BEGIN:VCALENDAR/i.test(header)) return 'calendar';
  const startsWithHeader = /^(?:From |[\w-]+:)/.test(header);
  return startsWithHeader && MAIL_HEADER_PATTERN.test(header)
    ? 'email'
    : undefined;
}

/**
 * True for an image that the app resizes before a scan. A PNG or WebP within
 * the limit goes as it is, since a phone's JPEG encoder turns transparency black.
 */
export function needsJpegCopy(header: Uint8Array, byteCount: number): boolean {
  const extension = detectFileFormat(header)?.extension;
  if (extension === undefined || extension === 'pdf') return false;
  return !['png', 'webp'].includes(extension) || byteCount > MAX_SCAN_BYTES;
}
