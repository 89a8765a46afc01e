import {waitFor} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {countConcerts} from '../../database/queries/concertQueries';
import {accountStorage} from '../../platform/keyValueStorage';
import {sessionEnded} from '../../store/sessionSlice';
import {ATTACHMENTS_DIRECTORY} from '../../sync/attachmentPaths';
import {useDeviceCleanup} from './useDeviceCleanup';

function DeviceCleanup() {
  useDeviceCleanup();
  return null;
}

/** Ends a session on a device with data in each of its stores, and returns what remains. */
async function endSession(reason) {
  const services = await createTestServices();
  const {
    database,
    store,
    platform: {fileStorage},
  } = services;
  const photoUri = fileStorage.getDocumentUri(
    `${ATTACHMENTS_DIRECTORY}/photo.jpg`,
  );
  const exportUri = fileStorage.getCacheUri('shared/diary.csv');
  await addConcerts(database, {});
  await fileStorage.writeText(photoUri, 'photo');
  await fileStorage.writeText(exportUri, 'diary');
  await accountStorage.setItem('bio', 'A band from London');

  store.dispatch(sessionEnded(reason));
  await renderScreen(DeviceCleanup, services);
  await waitFor(() =>
    expect(store.getState().session.isCleanupPending).toBe(false),
  );

  return {
    concertCount: await countConcerts(database, {}, Date.now()),
    hasPhoto: await fileStorage.fileExists(photoUri),
    hasExport: await fileStorage.fileExists(exportUri),
    bio: await accountStorage.getItem('bio'),
  };
}

test.each(['signedOut', 'revoked', 'deleted'])(
  'erases records, files and caches when a session ends as %s',
  async reason => {
    expect(await endSession(reason)).toEqual({
      concertCount: 0,
      hasPhoto: false,
      hasExport: false,
      bio: null,
    });
  },
);

test('keeps everything when a session has expired', async () => {
  expect(await endSession('expired')).toEqual({
    concertCount: 1,
    hasPhoto: true,
    hasExport: true,
    bio: 'A band from London',
  });
});
