import {range} from 'es-toolkit';
import {selectConcert} from '../src/database/queries/concertQueries';
import {locatePendingVenues} from '../src/features/map/locatePendingVenues';
import {setUpTwoDevices} from './app/setUpTwoDevices';
import {addConcerts} from './builders/addConcerts';

const {user, phone} = setUpTwoDevices();

// The name "Tarrytown" is located only beside The Loft, whose id puts it in the other batch.
const VENUES = [
  {name: 'Tarrytown'},
  ...range(200).map(index => ({name: `Club ${index}`, city: 'Boston'})),
  {name: 'The Loft', city: 'Tarrytown', region: 'NY'},
];

test.each([
  ['never syncs', async () => {}],
  ['syncs before each request', () => phone.syncRecords()],
])(
  'a device that %s locates a venue with another batch as evidence',
  async (_description, prepareRequest) => {
    const [concertId] = await addConcerts(
      phone.database,
      ...VENUES.map(venue => ({venue})),
    );

    await locatePendingVenues(
      phone.database,
      async (venues, diary) => {
        await prepareRequest();
        const response = await user.sendRequest('POST', '/places/locate', {
          venues,
          diary,
          timezone: 'America/New_York',
        });
        return response.json();
      },
      Date.now(),
      new AbortController().signal,
    );

    const {venue} = await selectConcert(phone.database, concertId, Date.now());
    expect(venue).toMatchObject({city: 'Tarrytown', region: 'New York'});
  },
);
