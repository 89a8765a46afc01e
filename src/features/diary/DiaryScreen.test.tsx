import {screen, userEvent} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {DiaryScreen} from './DiaryScreen';

const FESTIVAL_DAYS = ['2024-08-16', '2024-08-17'].map(date => ({
  date,
  festivalName: 'Green Man',
}));

async function renderDiary(...concertOverrides) {
  const services = await createTestServices();
  await addConcerts(services.database, ...concertOverrides);
  return renderScreen(DiaryScreen, services);
}

test('a long press on a festival selects all its days', async () => {
  await renderDiary(...FESTIVAL_DAYS);

  await userEvent.longPress(
    await screen.findByRole('button', {name: /^Green Man/}),
  );

  expect(await screen.findByText(/^2 .*selected/)).toBeOnTheScreen();
});

test('an empty wall of photos leads to Add photos', async () => {
  const {navigationActions} = await renderDiary({});
  await userEvent.press(screen.getByRole('tab', {name: 'Photos'}));

  await userEvent.press(await screen.findByText('Add your photos'));

  expect(navigationActions).toMatchObject([{payload: {name: 'AddPhotos'}}]);
});
