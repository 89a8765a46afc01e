import '@shopify/flash-list/jestSetup';
import {screen} from '@testing-library/react-native';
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

  const rowCount = (await screen.findAllByText('Wolf Alice')).length;
  expect(rowCount).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT);
  expect(rowCount).toBeLessThanOrEqual(2 * VISIBLE_ROW_COUNT);
});
