import {addDays} from 'date-fns/addDays';
import {createEvent, type DateArray} from 'ics';
import type {EventEditor} from '../../../src/platform/EventEditor';
import {downloadBlob} from './downloadBlob';

function toDateArray(date: Date): DateArray {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()];
}

/** Downloads the event as an iCalendar file. */
export function createBrowserEventEditor(): EventEditor {
  return {
    openEditor: async ({startAt, endAt, isAllDay, ...textFields}) => {
      const {error, value} = createEvent({
        ...textFields,
        start: isAllDay ? toDateArray(new Date(startAt)) : startAt,
        end: isAllDay ? toDateArray(addDays(startAt, 1)) : endAt,
      });
      if (!value) throw error;
      downloadBlob(new Blob([value], {type: 'text/calendar'}), 'concert.ics');
      return true;
    },
  };
}
