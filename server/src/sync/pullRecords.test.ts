import {range, uniqBy} from 'es-toolkit';
import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {countRecords} from '@stublight/domain/records/syncSchemas';
import {
  buildConcertRecords,
  combineRecords,
} from '../../../test/builders/buildRecords';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const api = setUpTestApi();

describe('a diary of 1,200 concerts whose venues and artists changed last', () => {
  const pages = [];

  beforeAll(async () => {
    const user = await createTestUser(api);
    const records = combineRecords(
      range(1_200).map(() => buildConcertRecords()),
    );
    const renameAll = table =>
      records[table].map(record =>
        applyUserEdit(table, record, {name: 'Renamed'}, Date.now()),
      );
    await user.pushRecords(records);
    await user.pushRecords({
      artists: renameAll('artists'),
      venues: renameAll('venues'),
    });
    do {
      pages.push(await user.pullRecords(pages.at(-1)?.cursor));
    } while (pages.at(-1).cursor < pages.at(-1).latestCursor);
  });

  test('arrives whole', () => {
    const pulledRecords = pages.flatMap(page =>
      Object.values(page.records).flat(),
    );

    expect(uniqBy(pulledRecords, record => record.id)).toHaveLength(4_800);
  });

  test('arrives in pages of under 1,000 records', () => {
    expect(
      Math.max(...pages.map(page => countRecords(page.records))),
    ).toBeLessThan(1_000);
  });

  test('has the venue and an artist of every concert after each page', () => {
    const incompleteConcerts = pages.flatMap((_, index) => {
      const {concerts = [], ...others} = combineRecords(
        pages.slice(0, index + 1).map(page => page.records),
      );
      const ids = new Set(
        Object.values(others)
          .flat()
          .map(record => record.id),
      );
      const artistIdsByConcertId = new Map(
        others.concert_artists?.map(record => [
          record.concertId,
          record.artistId,
        ]),
      );
      return concerts.filter(
        concert =>
          !ids.has(concert.venueId) ||
          !ids.has(artistIdsByConcertId.get(concert.id)),
      );
    });

    expect(incompleteConcerts).toEqual([]);
  });
});

test('refuses a negative cursor', async () => {
  const user = await createTestUser(api);

  expect(await user.pullRecords(-1)).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('since'),
  });
});

describe('a diary of 60 concerts with 30 kB of notes each', () => {
  let user;

  beforeAll(async () => {
    user = await createTestUser(api);
    await user.pushRecords(
      combineRecords(
        range(60).map(() => buildConcertRecords({notes: '音'.repeat(10_000)})),
      ),
    );
  });

  async function pullAllResponses(query) {
    const responses = [];
    let page = {cursor: 0, latestCursor: 1};
    while (page.cursor < page.latestCursor) {
      responses.push(
        await user.sendRequest(
          'GET',
          `/sync/pull?since=${page.cursor}&${query}`,
        ),
      );
      page = responses.at(-1).json();
    }
    return responses;
  }

  test.each([
    ['', 256_000],
    ['maxBytes=64000', 64_000],
  ])(
    'with the query "%s", arrives in pages of at most %i bytes',
    async (query, maxBytes) => {
      const responses = await pullAllResponses(query);

      expect(
        Math.max(...responses.map(({rawPayload}) => rawPayload.length)),
      ).toBeLessThanOrEqual(maxBytes);
    },
  );

  test('arrives whole when one concert exceeds maxBytes', async () => {
    const responses = await pullAllResponses('maxBytes=8000');

    const concerts = responses.flatMap(
      response => response.json().records.concerts ?? [],
    );
    expect(uniqBy(concerts, concert => concert.id)).toHaveLength(60);
  });

  test('is compressed for a client that accepts gzip', async () => {
    const {headers} = await user.sendRequest('GET', '/sync/pull', undefined, {
      'accept-encoding': 'gzip, br',
    });

    expect(headers['content-encoding']).toBe('gzip');
  });
});
