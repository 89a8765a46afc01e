import {screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';

test('warns of a subscription when billing is unreachable', async () => {
  await renderScreen(DeleteAccountScreen, await createTestServices());

  expect(await screen.findByText(/doesn't cancel Premium/)).toBeOnTheScreen();
});
