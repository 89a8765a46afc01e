import {act, screen, userEvent} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {HomeScreen} from './HomeScreen';

async function renderHome(...inputOverrides) {
  const services = await createTestServices();
  await addConcerts(services.database, ...inputOverrides);
  await renderScreen(HomeScreen, services);
  return services;
}

test('shows a concert that is saved while the screen is open', async () => {
  const {database} = await renderHome();

  await act(() => addConcerts(database, {artists: ['Mogwai']}));

  expect(await screen.findByText('Mogwai')).toBeOnTheScreen();
});

test('counts down days, hours and minutes to the next concert', async () => {
  await renderHome(buildRelativeSchedule(53.5));

  expect(await screen.findByRole('timer')).toHaveTextContent(
    /^02Days05Hours\d\dMin$/,
  );
});

test('saves the rating given the morning after', async () => {
  await renderHome(buildRelativeSchedule(-14));

  await userEvent.press(await screen.findByRole('radio', {name: '4 stars'}));

  expect(await screen.findByText('Rated 4 stars')).toBeOnTheScreen();
});
