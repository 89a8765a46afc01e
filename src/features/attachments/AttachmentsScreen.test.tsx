import {act, screen, userEvent} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {AttachmentsScreen} from './AttachmentsScreen';

async function renderWithPickedPdf() {
  const services = await createTestServices();
  const {documentPicker, fileStorage} = services.platform;
  const [concertId] = await addConcerts(services.database, {});
  documentPicker.pickedFile = fileStorage.addTemporaryFile(
    'e-ticket.pdf',
    '%PDF-1.4',
  );
  await renderScreen(AttachmentsScreen, services, {concertId});
  return services.platform;
}

async function pickTicketPdf() {
  await userEvent.press(await screen.findByText('Add a ticket or photo'));
  await userEvent.press(screen.getByText('Ticket PDF'));
  // The picker opens once the sheet is dismissed, which Jest's `Modal` never reports.
  const [addSheet] = screen.UNSAFE_getAllByType(Modal);
  await act(async () => addSheet.props.onDismiss());
}

test('a ticket added offline waits for its backup', async () => {
  await renderWithPickedPdf();

  await pickTicketPdf();

  expect(
    await screen.findByLabelText('Ticket, e-ticket.pdf, Waiting to back up'),
  ).toBeOnTheScreen();
});

test('a full disk gives a message', async () => {
  const {fileStorage} = await renderWithPickedPdf();
  fileStorage.fillDisk();

  await pickTicketPdf();

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});
