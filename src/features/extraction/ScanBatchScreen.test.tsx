import {screen, userEvent} from '@testing-library/react-native';
import {
  buildScanReply,
  createScanServices,
} from '../../../test/app/createScanServices';
import {renderScreen} from '../../../test/app/renderScreen';
import {selectAttachments} from '../../database/queries/attachmentQueries';
import {ScanBatchScreen} from './ScanBatchScreen';

const LOGGED_REPLY = buildScanReply('Glass Harbour', '2019-06-14');
const UNLOGGED_REPLY = buildScanReply('Tin Foil', '2021-03-02');

async function renderBatch(
  replies = [LOGGED_REPLY, UNLOGGED_REPLY],
  options = {},
) {
  const {services, concertId, addPdf} = await createScanServices(
    replies,
    options,
  );
  const files = [addPdf('first.pdf'), addPdf('second.pdf')];
  const {navigationActions} = await renderScreen(ScanBatchScreen, services, {
    files,
  });
  await screen.findByText('2 tickets');
  return {
    navigationActions,
    selectTickets: () => selectAttachments(services.database, concertId),
  };
}

test('saves nothing before the user confirms', async () => {
  const {selectTickets} = await renderBatch();

  expect(await selectTickets()).toEqual([]);
});

test('attaches only the matched ticket', async () => {
  const {selectTickets} = await renderBatch();

  await userEvent.press(screen.getByText('Attach 1 ticket'));
  await screen.findByText('Done');

  expect(await selectTickets()).toMatchObject([{fileName: 'first.pdf'}]);
});

test('turns an unticked match into a suggestion', async () => {
  await renderBatch();

  await userEvent.press(screen.getByLabelText('Attach to Glass Harbour'));

  expect(await screen.findByText('Is this Glass Harbour?')).toBeOnTheScreen();
});

test('opens a draft that returns to the review', async () => {
  const {navigationActions} = await renderBatch();

  await userEvent.press(screen.getByText('Add this show'));

  expect(navigationActions[0].payload.params.draft).toMatchObject({
    ticketFiles: [{fileName: 'second.pdf'}],
    returnRoute: 'ScanBatch',
  });
});

test('stops reading when the free extractions are used', async () => {
  await renderBatch(undefined, {remainingCount: 1});

  expect(await screen.findByText('Attach 1 ticket')).toBeOnTheScreen();
  expect(screen.getByText('Not read yet')).toBeOnTheScreen();
});

test('reads a failed ticket again on Retry', async () => {
  await renderBatch([{code: 'scan_timeout'}, UNLOGGED_REPLY, LOGGED_REPLY]);

  await userEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('Attach 1 ticket')).toBeOnTheScreen();
});

test('marks the uncertain date of an unmatched ticket', async () => {
  await renderBatch([
    LOGGED_REPLY,
    {...UNLOGGED_REPLY, uncertainFields: ['date']},
  ]);

  expect(screen.getByText(/maybe 2 Mar 2021/)).toBeOnTheScreen();
});
