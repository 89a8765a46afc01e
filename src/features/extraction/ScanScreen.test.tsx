import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  buildScanReply,
  createScanServices,
} from '../../../test/app/createScanServices';
import {renderScreen} from '../../../test/app/renderScreen';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {ScanScreen} from './ScanScreen';

async function renderScan(replies, fileOverrides) {
  const {services, concertId, addPdf} = await createScanServices(replies);
  const file = {...addPdf('seat.pdf'), ...fileOverrides};
  const {navigationActions} = await renderScreen(ScanScreen, services, {file});
  return {
    navigationActions,
    uploadFile: services.platform.fileTransfer.uploadFile,
    selectTickets: () => selectAttachments(services.database, concertId),
  };
}

test('attaches the ticket of a logged concert to that concert', async () => {
  const {selectTickets} = await renderScan([
    buildScanReply('Glass Harbour', '2019-06-14'),
  ]);

  await userEvent.press(await screen.findByText('Attach to that show'));

  await waitFor(async () =>
    expect(await selectTickets()).toMatchObject([
      {kind: 'ticket', fileName: 'seat.pdf'},
    ]),
  );
});

test('opens a draft for a concert that is not in the diary', async () => {
  const {navigationActions} = await renderScan([
    buildScanReply('Tin Foil', '2021-03-02'),
  ]);

  await waitFor(() =>
    expect(navigationActions[0].payload.params.draft).toMatchObject({
      values: {date: '2021-03-02'},
      ticketFiles: [{fileName: 'seat.pdf'}],
    }),
  );
});

test('says that a PDF is locked, and still offers to attach it', async () => {
  await renderScan([{code: 'encrypted_file'}]);

  expect(
    await screen.findByText('That file is locked with a password.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Attach to a show')).toBeOnTheScreen();
});

test('refuses a PDF of 11 MB without uploading it', async () => {
  const {uploadFile} = await renderScan([], {byteCount: 11 * 1024 * 1024});

  await screen.findByText(/over 10 MB/);

  expect(uploadFile).not.toHaveBeenCalled();
});

test('does not offer to attach a file of 26 MB', async () => {
  await renderScan([], {byteCount: 26 * 1024 * 1024});

  await screen.findByText(/over 25 MB/);

  expect(screen.queryByText('Attach to a show')).toBeNull();
});

test('aborts the upload when the screen closes', async () => {
  const {uploadFile} = await renderScan([]);
  await waitFor(() => expect(uploadFile).toHaveBeenCalled());

  await screen.unmountAsync();

  expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
});
