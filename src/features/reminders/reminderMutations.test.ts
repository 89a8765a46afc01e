import sql from 'sql-template-tag';
import {mergeRecords} from '@stublight/domain/records/mergeRecords';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {selectRecords} from '../../database/selectRows';
import {setReminderDefaultHours} from './reminderMutations';

async function chooseOnNewDevice(hours, isoTime) {
  const database = await createMemoryDatabase();
  await setReminderDefaultHours(database, hours, Date.parse(isoTime));
  const [preferences] = await selectRecords(database, 'preferences', sql`1`);
  return preferences;
}

test.each([1, 24, null])(
  "a later choice of %s hours wins over another device's",
  async hours => {
    const earlier = await chooseOnNewDevice(48, '2030-01-01T10:00Z');
    const later = await chooseOnNewDevice(hours, '2030-01-01T11:00Z');

    expect(
      mergeRecords('preferences', earlier, later).reminderDefaultHours,
    ).toBe(hours);
  },
);
