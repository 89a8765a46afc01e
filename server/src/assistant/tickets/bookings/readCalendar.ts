import {compact} from 'es-toolkit';
import ICAL from 'ical.js';
import {MAX_BOOKING_TEXT_LENGTH} from '@stublight/domain/assistant/extractionSchemas';
import {layOutEmail} from '../layOutEmail';
import type {Booking} from './Booking';

/** Reads the first event of an iCalendar file. */
export function readCalendar(bytes: Uint8Array): Booking {
  // A file can hold several calendars, which a parent component collects.
  const calendars = ICAL.Component.fromString(
    `BEGIN:FILE\r\n${new TextDecoder().decode(bytes).trim()}\r\nEND:FILE`,
  ).getAllSubcomponents();
  const [event, ...otherEvents] = calendars.flatMap(calendar =>
    calendar.getAllSubcomponents('vevent'),
  );
  if (event === undefined) return {pages: [], attachments: []};

  const {summary, location, description, startDate} = new ICAL.Event(event);
  const isUtc = startDate?.zone === ICAL.Timezone.utcTimezone;
  const text = compact([
    summary && `Event: ${summary}`,
    location && `Venue: ${location.replace(/\s*\n\s*/g, ', ')}`,
    startDate &&
      !isUtc &&
      `Date: ${startDate.toString().replace(/T(\d\d:\d\d).*/, ' $1')}`,
    description,
  ]).join('\n');
  return {
    pages: [layOutEmail(text.slice(0, MAX_BOOKING_TEXT_LENGTH))],
    attachments: [],
    startAtMs: isUtc ? startDate.toJSDate().getTime() : undefined,
    hasOtherEvents: otherEvents.length > 0,
  };
}
