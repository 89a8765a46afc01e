import {createHeadlessDevice} from '../dev/createHeadlessDevice';
import {selectCanonicalRecords} from '../server/src/sharing/selectCanonicalRecords';
import {selectArtist} from '../src/database/queries/artistQueries';
import {buildArtist} from './builders/buildRecords';
import {createTestUser, setUpTestApi} from './server/testApi';

const api = setUpTestApi();

const buildId = index => `00000000-0000-4000-8000-00000000000${index}`;

const RESOLVERS = {
  async app(user, id) {
    const device = await createHeadlessDevice(api.url, user.token);
    await device.syncRecords();
    return selectArtist(device.database, id);
  },
  async server(user, id) {
    const [artist] = await selectCanonicalRecords(
      api.server.pool,
      user.id,
      'artists',
      [id],
    );
    return artist;
  },
};

// `targets[i]` is the index of the artist that artist `i` is merged into.
const CASES = [
  {name: 'an unmerged record', targets: [null], start: 0, expected: 0},
  {name: 'a chain', targets: [1, 2, null], start: 0, expected: 2},
  {name: 'a self-reference', targets: [0], start: 0, expected: 0},
  {name: 'a cycle', targets: [1, 2, 0], start: 1, expected: 0},
  {name: 'a chain into a cycle', targets: [2, 2, 1], start: 0, expected: 1},
  {name: 'a missing target', targets: [9], start: 0, expected: 0},
  {name: 'a chain to a missing target', targets: [1, 9], start: 0, expected: 1},
];

describe.each(Object.entries(RESOLVERS))('the %s', (_side, resolveArtist) => {
  test.each(CASES)('resolves $name', async ({targets, start, expected}) => {
    const user = await createTestUser(api);
    await user.pushRecords({
      artists: targets.map((target, index) =>
        buildArtist({
          id: buildId(index),
          mergedIntoId: target === null ? null : buildId(target),
        }),
      ),
    });

    expect((await resolveArtist(user, buildId(start))).id).toBe(
      buildId(expected),
    );
  });
});
