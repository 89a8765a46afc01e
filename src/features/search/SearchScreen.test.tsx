import '@shopify/flash-list/jestSetup';
import {screen, userEvent} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {SearchScreen} from './SearchScreen';

// FlashList's Jest setup measures a viewport of 900 points and rows of 100.
const VISIBLE_ROW_COUNT = 9;

test('mounts about a screenful of 500 concerts', async () => {
  const services = await createTestServices();
  await addConcerts(services.database, ...range(500).map(() => ({})));

  await renderScreen(SearchScreen, services);
  await screen.findByText('500 shows');

  const rowCount = (await screen.findAllByRole('button', {name: /^Wolf Alice/}))
    .length;
  expect(rowCount).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT);
  expect(rowCount).toBeLessThanOrEqual(2 * VISIBLE_ROW_COUNT);
});

test('a keystroke that keeps the results re-renders no row', async () => {
  const services = await createTestServices();
  await addConcerts(services.database, {}, {artists: ['Low'], date: '2010'});
  await renderScreen(SearchScreen, services);
  const findRow = () => screen.findByRole('button', {name: /^Wolf Alice/});
  const initialProps = (await findRow()).props;

  await userEvent.type(screen.getByLabelText('Search your diary'), 'wolf');
  await screen.findByText('1 show');

  expect((await findRow()).props === initialProps).toBe(true);
});

test('says what it searched for after a typo', async () => {
  const services = await createTestServices();
  await addConcerts(services.database, {});
  await renderScreen(SearchScreen, services);

  await userEvent.paste(
    screen.getByLabelText('Search your diary'),
    'Wolf Alcie',
  );

  expect(
    await screen.findByText('Nothing for “Wolf Alcie”. Showing “wolf alice”.'),
  ).toBeOnTheScreen();
});

test('"Select all" counts the results of the corrected text', async () => {
  const services = await createTestServices();
  await addConcerts(services.database, {}, {date: '2010'}, {artists: ['Low']});
  await renderScreen(SearchScreen, services, {text: 'Wolf Alcie'});
  const [row] = await screen.findAllByRole('button', {name: /^Wolf Alice/});

  await userEvent.longPress(row);

  expect(await screen.findByText('Select all 2')).toBeOnTheScreen();
});
