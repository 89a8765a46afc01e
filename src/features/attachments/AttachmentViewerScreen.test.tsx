import {screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {addAttachment} from './addAttachment';
import {AttachmentViewerScreen} from './AttachmentViewerScreen';

async function openPdf(kind) {
  const services = await createTestServices();
  const {database, platform, store} = services;
  const [concertId] = await addConcerts(database, {});
  const file = platform.fileStorage.addTemporaryFile('file.pdf', '%PDF-1.4');
  await store.dispatch(addAttachment(concertId, file, kind));
  const [attachment] = await selectAttachments(database, concertId);
  await renderScreen(AttachmentViewerScreen, services, {
    concertId,
    attachmentId: attachment.id,
  });
  await screen.findByText('Share');
  return platform.display;
}

test('keeps the screen awake and bright for as long as a ticket is open', async () => {
  const display = await openPdf('ticket');

  await screen.unmountAsync();

  expect(display.setScanModeEnabled.mock.calls).toEqual([[true], [false]]);
});

test('leaves the screen alone for a document', async () => {
  const display = await openPdf('document');

  expect(display.setScanModeEnabled).not.toHaveBeenCalled();
});
