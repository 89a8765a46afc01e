import type {HttpError} from '../../http/HttpError';
import type {BookingFile} from './bookings/Booking';

/** The work that blocks a thread or parses an untrusted file. Each loads its own libraries, to save memory. */
export const READER_TASKS = {
  recognizeImage: async (image: Uint8Array) =>
    (await import('./ocr/recognizeImage')).recognizeImage(image),
  readBookingFile: async (file: BookingFile) =>
    (await import('./bookings/readBookingFile')).readBookingFile(file),
  renderFirstPage: async (pdf: Uint8Array) =>
    (await import('./bookings/readPdf')).renderFirstPage(pdf),
};

export type ReaderTasks = typeof READER_TASKS;

export interface ReaderRequest {
  name: keyof ReaderTasks;
  input: unknown;
}

export interface ReaderReply {
  output?: unknown;
  error?: Pick<HttpError, 'statusCode' | 'code' | 'message'>;
}
