import {millisecondsInDay} from 'date-fns/constants';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {deleteConcert} from '../../../database/mutations/updateConcert';
import {selectDeletedConcertPage} from './selectDeletedConcertPage';

const NOW_MS = Date.parse('2025-01-01T00:00Z');

test.each([
  [-1, [30]],
  [0, [30]],
  [29.5, [1]],
  [40, [0]],
])(
  'a deletion %d days ago has the remaining day counts %j',
  async (ageDayCount, expectedDayCounts) => {
    const database = await createMemoryDatabase();
    const [concertId] = await addConcerts(database, {}, {artists: ['Pulp']});
    await deleteConcert(
      database,
      concertId,
      NOW_MS - ageDayCount * millisecondsInDay,
    );

    const page = await selectDeletedConcertPage(
      database,
      {retentionDayCount: 30},
      {offset: 0, limit: 10},
      NOW_MS,
    );

    expect(page.items.map(item => item.remainingDayCount)).toEqual(
      expectedDayCounts,
    );
  },
);
