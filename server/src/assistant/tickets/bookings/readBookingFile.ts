import type {Booking, BookingFile} from './Booking';
import {readCalendar} from './readCalendar';
import {readEmail} from './readEmail';
import {readPass} from './readPass';
import {readPdf} from './readPdf';

export async function readBookingFile(file: BookingFile): Promise<Booking> {
  switch (file.format) {
    case 'pdf':
      return readPdf(file.bytes);
    case 'email':
      return readEmail(file, readBookingFile);
    case 'pass':
      return readPass(file);
    case 'calendar':
      return readCalendar(file.bytes);
  }
}
