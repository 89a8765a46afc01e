import {act, screen, userEvent} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {HomeScreen} from './HomeScreen';

function setClock(isoTime) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(isoTime));
}

async function renderHome(...inputOverrides) {
  const services = await createTestServices();
  await addConcerts(services.database, ...inputOverrides);
  await renderScreen(HomeScreen, services);
  return services;
}

beforeEach(() => setClock('2026-06-10T12:00Z'));

test('shows a concert that is saved while the screen is open', async () => {
  const {database} = await renderHome();

  await act(() => addConcerts(database, {artists: ['Mogwai']}));

  expect(await screen.findByText('Mogwai')).toBeOnTheScreen();
});

test('shows the cards below the first screenful', async () => {
  const upcomingSchedules = [100, 200, 300, 400, 500, 600].map(hourCount =>
    buildRelativeSchedule(hourCount),
  );

  await renderHome(...upcomingSchedules, {artists: ['Mogwai']});

  expect(await screen.findByText('Mogwai')).toBeOnTheScreen();
});

test('counts down days, hours and minutes to the next concert', async () => {
  await renderHome(buildRelativeSchedule(53.5));

  expect(await screen.findByRole('timer')).toHaveTextContent(
    '02Days05Hours30Min',
  );
});

test('a countdown tick re-renders only the countdown', async () => {
  await renderHome(buildRelativeSchedule(53.5), buildRelativeSchedule(500), {});
  await screen.findByText('30');
  const initialProps = new Set(
    screen.getAllByText(/./).map(element => element.props),
  );

  setClock('2026-06-10T12:01Z');
  await screen.findByText('29');

  // A component that re-renders gives its elements new props objects.
  const updatedTexts = screen
    .getAllByText(/./)
    .filter(element => !initialProps.has(element.props));
  expect(updatedTexts.map(element => element.props.children)).toEqual([
    '02',
    'Days',
    '05',
    'Hours',
    '29',
    'Min',
  ]);
});

test('shows the next concert as under way once it starts', async () => {
  await renderHome(buildRelativeSchedule(1));
  await screen.findByText('Starts in 1 h');

  setClock('2026-06-10T13:00Z');

  expect(await screen.findByText('On now')).toBeOnTheScreen();
});

test('shows the year of a next concert in another year', async () => {
  await renderHome({date: '2027-03-05'});

  expect(await screen.findByText(/5 Mar 2027/)).toBeOnTheScreen();
});

test('a rating given the morning after opens the rest of the sheet', async () => {
  const services = await createTestServices();
  await addConcerts(services.database, buildRelativeSchedule(-14));
  const {navigationActions} = await renderScreen(HomeScreen, services);

  await userEvent.press(await screen.findByRole('radio', {name: '4 stars'}));

  await screen.findByLabelText('4 stars');
  expect(navigationActions).toMatchObject([{payload: {name: 'MorningAfter'}}]);
});

test('does not call the diary empty before a first complete sync', async () => {
  await renderScreen(
    HomeScreen,
    await createTestServices({hasCompletedPull: false}),
  );

  expect(
    await screen.findByText("Your diary hasn't loaded yet"),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No concerts yet')).toBeNull();
});
