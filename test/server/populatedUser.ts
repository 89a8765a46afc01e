import {readdir} from 'node:fs/promises';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  buildCreationStamp,
  createStampedRecord,
} from '@stublight/domain/records/stampRecords';
import {requestFakeCredential} from '../../dev/fakes/identity/requestFakeCredential';
import {FAKE_SONGS} from '../../dev/fakes/music/fakeCatalog';
import {buildStoreTransaction} from '../../dev/fakes/store/buildStoreTransaction';
import {runInTransaction} from '../../server/src/database/runInTransaction';
import {purgeConcerts} from '../../server/src/sync/purgedConcerts';
import {buildPhotoFile} from '../builders/buildFiles';
import {buildAttachment, buildConcertRecords} from '../builders/buildRecords';
import {createLinkPath, linkMusicAccount} from '../fakes/musicAccounts';
import {createTestUser} from './testApi';
import {uploadFile} from './testFiles';

export const PRIVATE_TEXT = 'Cried during the encore';

const PLACES_TABLE_NAMES = [
  'cities',
  'city_names',
  'county_names',
  'imported_venues',
  'place_dataset',
  'place_venues',
  'place_words',
  'timezone_countries',
];

function buildRecordsOfEveryTable() {
  const records = buildConcertRecords({notes: PRIVATE_TEXT});
  const [{concertId, artistId}] = records.concert_artists;
  const buildRecords = fields => [
    createStampedRecord(
      createRandomId(),
      fields,
      buildCreationStamp(Date.now()),
    ),
  ];
  return {
    ...records,
    attachments: [buildAttachment({concertId})],
    preferences: buildRecords({reminderDefaultHours: 3}),
    import_jobs: buildRecords({
      fileName: 'shows.csv',
      rowsTotal: 0,
      rowsImported: 0,
      rowsSkipped: 0,
      errors: [],
    }),
    setlist_items: buildRecords({
      concertId,
      artistId,
      position: 0,
      title: 'Silk',
      isEncore: false,
      note: PRIVATE_TEXT,
    }),
    playlist_tracks: buildRecords({
      concertId,
      position: 0,
      catalogId: '1',
      title: 'Silk',
      artistName: 'Wolf Alice',
      durationMs: 0,
      artworkUrl: null,
      previewUrl: null,
      songUrl: null,
    }),
    reminders: buildRecords({concertId, offsetMinutes: 60}),
    wishlist_items: buildRecords({artistId, note: PRIVATE_TEXT}),
    skipped_suggestions: buildRecords({suggestionKey: PRIVATE_TEXT}),
    chat_messages: buildRecords({
      role: 'user',
      text: PRIVATE_TEXT,
      citedConcertIds: [],
    }),
  };
}

async function addPurgedConcert(api, user) {
  const records = buildConcertRecords();
  await user.pushRecords(records);
  await runInTransaction(api.server.pool, client =>
    purgeConcerts(client, user.id, [records.concerts[0].id]),
  );
}

/** Creates a user with a file and a row in every table that has a `user_id`. */
export async function createPopulatedUser(api) {
  const user = await createTestUser(api);
  const postJson = async (url, payload) =>
    (await user.sendRequest('POST', url, payload)).json();

  const records = buildRecordsOfEveryTable();
  const [{concertId, storageKey}] = records.attachments;
  await user.pushRecords(records);
  await addPurgedConcert(api, user);
  await uploadFile(
    user,
    `/files/${storageKey}`,
    (await buildPhotoFile()).buffer,
  );
  const {token: shareToken} = await postJson(`/share/${concertId}`);

  await user.sendRequest('GET', '/music/artists?text=Wolf');
  await linkMusicAccount(api, user);
  await createLinkPath(api, user);
  const playlist = {
    concertId,
    name: 'Encore',
    description: '',
    songIds: [FAKE_SONGS[0].id],
  };
  await postJson('/music/playlists', playlist);

  await postJson('/assistant/descriptions', {
    text: 'Wolf Alice in Leeds last March',
    today: '2025-06-01',
  });
  const signedTransaction = await api.storeSigner.signPayload(
    buildStoreTransaction(user.id),
  );
  await postJson('/billing/transactions', {signedTransaction});
  await postJson('/assistant/bios', {
    artistName: 'Wolf Alice',
    isRefresh: false,
  });

  await postJson(
    '/auth/platform',
    await requestFakeCredential(api.fakeUrls.identity, {
      provider: 'apple',
      email: user.email,
    }),
  );
  // Another test file's server would delete these rows once their windows end.
  await api.server.pool.query(
    `update rate_limits set window_ends_at = 'infinity' where strpos(key, $1) > 0`,
    [user.id],
  );
  const [{sessionId}] = (await user.sendRequest('GET', '/sessions')).json();
  return {
    ...user,
    records,
    concertId,
    storageKey,
    shareToken,
    playlist,
    signedTransaction,
    sessionId,
  };
}

/** Leaves out the places dataset, which is large and which no route writes to. */
export async function listTableNames(api) {
  const {rows} = await api.server.pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> all($1) order by 1`,
    [PLACES_TABLE_NAMES],
  );
  return rows.map(row => row.tablename);
}

/** Searches every column of every table for the user's id or address, and returns the rows as text. */
export async function selectUserRowsByTable(api, user) {
  const rowsByTable = {};
  for (const name of await listTableNames(api)) {
    const {rows} = await api.server.pool.query(
      `select stored::text from ${name} stored where stored::text like any($1) order by 1`,
      [[`%${user.id}%`, `%${user.email}%`]],
    );
    if (rows.length > 0) rowsByTable[name] = rows.map(row => row.stored);
  }
  return rowsByTable;
}

export async function listUserFilePaths(api, user) {
  const filePaths = await readdir(api.server.config.FILES_DIRECTORY, {
    recursive: true,
  });
  return filePaths.filter(filePath => filePath.includes(user.storageKey));
}
