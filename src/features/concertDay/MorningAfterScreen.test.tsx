import {screen, userEvent} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {selectConcert} from '../../database/queries/concertQueries';
import {MorningAfterScreen} from './MorningAfterScreen';

let services, concertId;

const selectStoredConcert = () =>
  selectConcert(services.database, concertId, Date.now());

beforeEach(async () => {
  services = await createTestServices();
  [concertId] = await addConcerts(
    services.database,
    buildRelativeSchedule(-14),
  );
  await renderScreen(MorningAfterScreen, services, {concertId});
});

test('"I didn\'t go" marks the concert missed, and keeps the typed note', async () => {
  await userEvent.paste(await screen.findByLabelText('Note'), 'Had the flu');

  await userEvent.press(screen.getByText("I didn't go"));

  await screen.findByText('Marked as missed');
  expect(await selectStoredConcert()).toMatchObject({
    status: 'missed',
    notes: 'Had the flu',
  });
});

test('saves nothing before Save', async () => {
  await userEvent.press(await screen.findByRole('radio', {name: '4 stars'}));

  expect(await selectStoredConcert()).toMatchObject({rating: 0});
});
