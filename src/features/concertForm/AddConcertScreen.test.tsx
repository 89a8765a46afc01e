import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildConcertInput} from '../../../test/builders/buildConcertInput';
import {AddConcertScreen} from './AddConcertScreen';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const renderDraft = (draft = {}) =>
  renderScreen(AddConcertScreen, services, {
    draft: {values: buildConcertInput(), ...draft},
  });
const pressSave = () =>
  userEvent.press(screen.getByRole('button', {name: 'Save'}));

test('opens Concert Detail after saving', async () => {
  const {navigationActions} = await renderDraft();

  await pressSave();

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      {type: 'REPLACE', payload: {name: 'ConcertDetail'}},
    ]),
  );
});

test('suggests an artist of the diary, ignoring accents', async () => {
  await addConcerts(services.database, {artists: ['Sigur Rós']});
  await renderScreen(AddConcertScreen, services);

  await userEvent.type(screen.getByLabelText('Add artist'), 'ros');

  expect(await screen.findByText('Sigur Rós')).toBeOnTheScreen();
});

test('keeps the typed text when the save fails', async () => {
  jest
    .spyOn(services.database.adapter, 'batch')
    .mockRejectedValue(new Error('database or disk is full'));
  await renderDraft();
  await userEvent.type(screen.getByLabelText('Add artist'), 'Pulp');

  await pressSave();
  await screen.findByText(/Couldn't save that/);

  expect(screen.getByLabelText('Add artist')).toHaveDisplayValue('Pulp');
});

test('highlights an uncertain field of a draft', async () => {
  await renderDraft({uncertainFields: ['date']});

  expect(
    screen.getByText('Check this date: it was hard to read.'),
  ).toBeOnTheScreen();
});

test.each(['Add artist', 'Venue', 'Notes'])(
  'a keystroke in "%s" re-renders no row of the lineup',
  async label => {
    await renderDraft({values: buildConcertInput({notes: 'Loud'})});
    const getRowProps = () =>
      screen.getByRole('button', {name: 'Remove Wolf Alice'}).props;
    const initialProps = getRowProps();

    await userEvent.type(screen.getByLabelText(label), 'Pulp');

    expect(getRowProps() === initialProps).toBe(true);
  },
);

test('typing the first artist hides the error of an empty lineup', async () => {
  await renderDraft({values: {...buildConcertInput(), lineup: []}});
  await pressSave();
  const error = await screen.findByText('Add at least one artist.');

  await userEvent.type(screen.getByLabelText('Add artist'), 'P');

  expect(error).not.toBeOnTheScreen();
});

// A component that re-renders gives its elements new props objects.
test('a keystroke re-renders no row of the lineup', async () => {
  await renderDraft();
  await userEvent.type(screen.getByLabelText('Add artist'), 'L');
  const initialProps = screen.getByText('Wolf Alice').props;

  await userEvent.type(screen.getByLabelText('Add artist'), 'ow');

  expect(screen.getByText('Wolf Alice').props === initialProps).toBe(true);
});

test('a keystroke re-renders no suggestion that stays', async () => {
  await addConcerts(
    services.database,
    {artists: ['Sigur Rós']},
    {artists: ['Sia']},
  );
  await renderScreen(AddConcertScreen, services);
  await userEvent.type(screen.getByLabelText('Add artist'), 'Si');
  const initialProps = (await screen.findByText('Sigur Rós')).props;

  await userEvent.type(screen.getByLabelText('Add artist'), 'gur');
  await waitFor(() => expect(screen.queryByText('Sia')).toBeNull());

  expect(screen.getByText('Sigur Rós').props === initialProps).toBe(true);
});
