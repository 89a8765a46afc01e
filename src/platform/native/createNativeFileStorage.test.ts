import {existsSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {createNativeFileStorage} from './createNativeFileStorage';

vi.mock('@dr.pogodin/react-native-fs', async () => {
  const fs = await import('node:fs');
  const {tmpdir} = await import('node:os');
  const containerDirectory = fs.mkdtempSync(`${tmpdir()}/stublight-container-`);
  return {
    CachesDirectoryPath: `${containerDirectory}/Caches`,
    TemporaryDirectoryPath: `${containerDirectory}/tmp/`,
    ExternalCachesDirectoryPath: '',
    exists: async filePath => fs.existsSync(filePath),
    readdir: fs.promises.readdir,
    unlink: filePath => fs.promises.rm(filePath, {recursive: true}),
  };
});

const CONTAINER_DIRECTORY = path.dirname(CachesDirectoryPath);
const UUID = '1B9D6BCD-BBFD-4B2D-9B5D-AB8DFBBD4BED';

async function survivesClearCache(relativePath) {
  const filePath = path.join(CONTAINER_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, 'content');
  await createNativeFileStorage().clearCache();
  return existsSync(filePath);
}

afterAll(() => rmSync(CONTAINER_DIRECTORY, {recursive: true}));

test.each([
  'Caches/stublight/diary.csv',
  `Caches/${UUID}/archive.zip`,
  `Caches/${UUID}.JPEG`,
  `Caches/rn_image_picker_lib_temp_${UUID.toLowerCase()}.jpg`,
  'Caches/ReactNative-snapshot-image123.png',
  `tmp/${UUID}.heic`,
  'tmp/app.stublight-Inbox/ticket.pdf',
  'tmp/ReactNative/stub.png',
])('clearCache deletes %s', async relativePath => {
  expect(await survivesClearCache(relativePath)).toBe(false);
});

test.each([
  'Caches/basemap-1/basemap.pmtiles',
  'Caches/com.crashlytics.data/report',
])('clearCache keeps %s', async relativePath => {
  expect(await survivesClearCache(relativePath)).toBe(true);
});
