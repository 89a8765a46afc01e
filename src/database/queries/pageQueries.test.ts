import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectConcertPage} from './pageQueries';

test.each([
  [0, ['2003-01-01', '2002-01-01']],
  [2, ['2001-01-01']],
  [4, []],
])(
  'the page at offset %d has the dates %j and the total count',
  async (offset, expectedDates) => {
    const database = await createMemoryDatabase();
    await addConcerts(database, {date: '2002'}, {date: '2003'}, {date: '2001'});

    const page = await selectConcertPage(
      database,
      {filter: {}},
      {offset, limit: 2},
      Date.now(),
    );

    expect(page).toMatchObject({
      items: expectedDates.map(localDate => ({localDate})),
      totalCount: 3,
    });
  },
);
