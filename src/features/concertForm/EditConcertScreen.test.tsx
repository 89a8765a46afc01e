import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {addSetlist} from '../../../test/builders/addSetlist';
import {deleteConcert} from '../../database/mutations/updateConcert';
import {selectConcerts} from '../../database/queries/concertQueries';
import {syncRecords} from '../../database/replication/syncRecords';
import {EditConcertScreen} from './EditConcertScreen';

let services;
let navigationActions;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderForm(overrides) {
  const [concertId] = await addConcerts(services.database, overrides);
  ({navigationActions} = await renderScreen(EditConcertScreen, services, {
    concertId,
    section: 'notes',
  }));
  await screen.findByRole('button', {name: 'Save'});
  return concertId;
}

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

async function saveForm(buttonName = 'Save') {
  await pressButton(buttonName);
  await waitFor(() => expect(navigationActions).toHaveLength(1));
  return selectConcerts(services.database, {filter: {}}, Date.now());
}

const pullPurge = (purgedConcertIds, cursor) =>
  syncRecords(services.database, {
    pullRecords: async () => ({
      records: {},
      purgedConcertIds,
      cursor,
      latestCursor: cursor,
    }),
    pushRecords: async () => ({rejections: []}),
    getMaxPushBytes: () => Infinity,
  });

test('restores a concert that was deleted meanwhile, with the typed notes', async () => {
  const concertId = await renderForm({});
  await userEvent.type(screen.getByLabelText('Notes'), 'Loud');

  await act(() => deleteConcert(services.database, concertId, Date.now()));

  expect(await saveForm('Restore and save')).toMatchObject([
    {id: concertId, notes: 'Loud'},
  ]);
});

test('saves a concert that was purged meanwhile as a new one', async () => {
  const concertId = await renderForm({});
  await act(() => pullPurge([], 1));
  await userEvent.type(screen.getByLabelText('Notes'), 'Loud');

  await act(() => pullPurge([concertId], 2));

  expect(await saveForm('Restore and save')).toMatchObject([{notes: 'Loud'}]);
});

test('the star changes the headliner', async () => {
  await renderForm({artists: ['Pulp', 'Wet Leg']});

  await userEvent.press(screen.getByLabelText('Wet Leg is a headliner'));

  expect((await saveForm())[0].lineup).toMatchObject([
    {artist: {name: 'Wet Leg'}, role: 'headliner'},
    {artist: {name: 'Pulp'}, role: 'support'},
  ]);
});

test('asks before removing an artist who has songs', async () => {
  const concertId = await renderForm({artists: ['Pulp']});
  await act(() => addSetlist(services.database, concertId, 'Babies\nSunrise'));

  await pressButton('Remove Pulp');

  expect(await screen.findByText(/Pulp has 2 songs/)).toBeOnTheScreen();
});

describe('a long lineup', () => {
  beforeEach(() =>
    renderForm({artists: range(1, 11).map(number => `Band ${number}`)}),
  );

  test('shows six artists until it is expanded', async () => {
    expect(screen.getAllByText(/^Band/)).toHaveLength(6);

    await pressButton('Show all 10 acts');

    expect(screen.getAllByText(/^Band/)).toHaveLength(10);
  });

  test('expands to show an added artist', async () => {
    await userEvent.type(screen.getByLabelText('Add artist'), 'Low', {
      submitEditing: true,
    });

    expect(await screen.findByText('Band 10')).toBeOnTheScreen();
  });

  test('saves its hidden artists', async () => {
    await pressButton('Remove Band 2');

    const [concert] = await saveForm();

    expect(concert.lineup).toHaveLength(9);
  });
});
