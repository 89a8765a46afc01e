import {
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {planCreation} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {YearInReviewScreen} from './YearInReviewScreen';

const BEST_CONCERT = {rating: 5, notes: 'Lost my voice', companions: ['Priya']};

async function renderStory(overrides, {isPremium = true, attachmentKind} = {}) {
  const services = await createTestServices({isPremium});
  const [concertId] = await addConcerts(services.database, overrides);
  if (attachmentKind) {
    await writeChanges(services.database, Date.now(), () => [
      planCreation('attachments', createRandomId(), {
        concertId,
        kind: attachmentKind,
        fileName: 'image.jpg',
        storageKey: createRandomId(),
        mime: 'image/jpeg',
        bytes: 1,
        uploadState: 'uploaded',
      }),
    ]);
  }
  await renderScreen(YearInReviewScreen, services, {year: 2024});
}

async function openPage(pageNumber) {
  for (let number = 1; number < pageNumber; number += 1)
    await userEvent.press(await screen.findByLabelText('Next page'));
}

async function openSharedImage(pageNumber) {
  await openPage(pageNumber);
  await userEvent.press(screen.getByText('Share this page'));
  return within(await screen.findByLabelText('The picture to share'));
}

test('is locked on a free account', async () => {
  await renderStory({}, {isPremium: false});

  expect(await screen.findByText('See Premium')).toBeOnTheScreen();
});

test.each([
  [BEST_CONCERT, 'Page 1 of 7'],
  [{}, 'Page 1 of 5'],
])('has only the pages that %j gives data for', async (overrides, expected) => {
  await renderStory(overrides);

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('shares the best night without its photo, note or companions', async () => {
  await renderStory(BEST_CONCERT, {attachmentKind: 'photo'});

  const image = await openSharedImage(4);

  expect(screen.getByTestId('story-photo')).toBeOnTheScreen();
  expect(image.queryByTestId('story-photo')).toBeNull();
  expect(image.queryByText(/Lost my voice|Priya/)).toBeNull();
});

test('shares a note that is switched on', async () => {
  await renderStory(BEST_CONCERT);
  const image = await openSharedImage(4);

  fireEvent(screen.getByLabelText('Include my note'), 'valueChange', true);

  expect(image.getByText(/Lost my voice/)).toBeOnTheScreen();
});

test('shares the companions page without names', async () => {
  await renderStory(BEST_CONCERT);

  const image = await openSharedImage(6);

  expect(image.getByText('Gig buddy no. 1')).toBeOnTheScreen();
  expect(
    image.queryByText(/^P(riya)?$/, {includeHiddenElements: true}),
  ).toBeNull();
});

test('never shows a scanned ticket', async () => {
  await renderStory(BEST_CONCERT, {attachmentKind: 'ticket'});

  await openPage(4);

  expect(screen.getByText(/Lost my voice/)).toBeOnTheScreen();
  expect(screen.queryByTestId('story-photo')).toBeNull();
});
