import {waitFor} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {useIncomingFiles} from './useIncomingFiles';

function IncomingFileListener() {
  useIncomingFiles();
  return null;
}

function receiveFiles({platform: {fileInbox, fileStorage}}, contentsByName) {
  fileInbox.receiveFiles(
    ...Object.entries(contentsByName).map(([name, content]) =>
      fileStorage.addTemporaryFile(name, content),
    ),
  );
}

test.each([
  ['Scan', {'seat.pdf': '%PDF-1.4'}],
  ['Scan', {attachment: 'BEGIN:VCALENDAR'}],
  ['Scan', {'seat.pkpass': 'PK\x03\x04'}],
  ['ScanBatch', {'seat.pdf': '%PDF-1.4', 'order.eml': 'Subject: Your order'}],
  ['Import', {'gigs.csv': 'date,artist,venue'}],
  ['Import', {'gigs.xlsx': 'PK\x03\x04'}],
])('opens %s for %j', async (expectedRoute, contentsByName) => {
  const services = await createTestServices();
  const {navigationActions} = await renderScreen(
    IncomingFileListener,
    services,
  );

  receiveFiles(services, contentsByName);

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{payload: {name: expectedRoute}}]),
  );
});

test('opens a file that arrived before the app started', async () => {
  const services = await createTestServices();
  receiveFiles(services, {'seat.pdf': '%PDF-1.4'});

  const {navigationActions} = await renderScreen(
    IncomingFileListener,
    services,
  );

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{payload: {name: 'Scan'}}]),
  );
});
