import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {LEEDS_VENUE} from '../../../test/builders/buildConcertInput';
import {deleteConcert} from '../../database/mutations/updateConcert';
import {MapScreen} from './MapScreen';

const PARIS_VENUE = {
  name: 'La Cigale',
  city: 'Paris',
  lat: 48.85,
  lng: 2.35,
  locationPrecision: 'city',
};

async function openLeedsPin(otherVenue = PARIS_VENUE) {
  const services = await createTestServices();
  const [concertId] = await addConcerts(
    services.database,
    {},
    {venue: otherVenue},
  );
  const {navigationActions} = await renderScreen(MapScreen, services);
  const layout = {x: 0, y: 0, width: 390, height: 700};
  for (const testId of ['map-tab', 'uncovered-map']) {
    fireEvent(await screen.findByTestId(testId), 'layout', {
      nativeEvent: {layout},
    });
  }
  await userEvent.press(screen.getByRole('button', {name: 'Leeds pin'}));
  await screen.findByText(/1 show in 2024|2 shows/);
  return {database: services.database, concertId, navigationActions};
}

test("opens the Venue Page from the panel's title", async () => {
  const {navigationActions} = await openLeedsPin();

  await userEvent.press(screen.getByText('Brudenell Social Club'));

  expect(navigationActions).toMatchObject([{payload: {name: 'Venue'}}]);
});

test("closes the panel when its venue's last concert is deleted", async () => {
  const {database, concertId} = await openLeedsPin();

  await act(() => deleteConcert(database, concertId, Date.now()));

  await screen.findByText('1 venue · 1 city');
  expect(screen.queryByText('Brudenell Social Club')).not.toBeOnTheScreen();
});

test("Android's back button returns from a venue to its pin's list", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openLeedsPin({...LEEDS_VENUE, name: 'Stylus'});
  await userEvent.press(await screen.findByText('Stylus'));
  await screen.findByText('Leeds · 1 show in 2024');
  const [, pressBackButton] = addListener.mock.lastCall;

  await act(async () => pressBackButton());

  expect(screen.getByText('2 venues · 2 shows')).toBeOnTheScreen();
});
