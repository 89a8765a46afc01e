import {screen, userEvent} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {UNTIDY_CONCERTS} from '../../../test/builders/untidyConcerts';
import {CleanupScreen} from './CleanupScreen';

async function renderCleanup(concerts) {
  const services = await createTestServices();
  await addConcerts(services.database, ...concerts);
  await renderScreen(CleanupScreen, services);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('Accept all leaves the doubtful suggestions, and one Undo reverses it', async () => {
  await renderCleanup(UNTIDY_CONCERTS);

  await pressButton('Accept all 3 sure fixes');
  expect(await screen.findByText('2 quick fixes')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await screen.findByText('5 quick fixes')).toBeOnTheScreen();
});

test('a press on the other spelling keeps that one', async () => {
  await renderCleanup(UNTIDY_CONCERTS.slice(2, 5));

  await pressButton('Keep “Big Theif” instead');
  await pressButton('Merge');

  expect(
    await screen.findByText('“Big Thief” is now Big Theif'),
  ).toBeOnTheScreen();
});
