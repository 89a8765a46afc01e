import {screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {ConcertDetailScreen} from './ConcertDetailScreen';

async function renderConcert(overrides) {
  const services = await createTestServices();
  const [concertId] = await addConcerts(services.database, overrides);
  await renderScreen(ConcertDetailScreen, services, {concertId});
  await screen.findByText('Add setlist');
  await screen.findByText('Add photos or tickets');
}

test('puts the lineup above the prompts of a concert without photos', async () => {
  await renderConcert({});

  expect(
    screen.getAllByText(/^(Line-up|Add .+)$/).map(text => text.props.children),
  ).toEqual(['Line-up', 'Add setlist', 'Add photos or tickets', 'Add notes']);
});

test('names the weekday on a ticket without times or a seat', async () => {
  await renderConcert({date: '2024-11-01'});

  expect(screen.getByText('Friday')).toBeOnTheScreen();
});

test('names no weekday for a date without a day', async () => {
  await renderConcert({date: '2024-11'});

  expect(screen.queryByText('Friday')).toBeNull();
});
