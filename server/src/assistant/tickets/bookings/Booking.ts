import type {BookingFormat} from '@stublight/domain/assistant/ticketFormats';
import type {TextBox} from '../TextBox';

export interface BookingFile {
  format: BookingFormat;
  bytes: Uint8Array;
  /** The device's IANA timezone. */
  timezone: string;
}

/** What a PDF, an email, a pass or a calendar file holds. */
export interface Booking {
  /** The text of each page or part, the most reliable first. */
  pages: TextBox[][];
  /** The PDFs and images that the file holds or stands for. */
  attachments: {fileName: string; bytes: Uint8Array}[];
  /** Times that the file states in UTC, which need the venue's timezone. */
  startAtMs?: number;
  doorsAtMs?: number;
  /** True if the file holds other events after the one that was read. */
  hasOtherEvents?: boolean;
}
