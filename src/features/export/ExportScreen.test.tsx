import {screen, userEvent} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {ExportScreen} from './ExportScreen';

test('refuses a restore before the first sync', async () => {
  const services = await createTestServices({hasCompletedPull: false});
  const {documentPicker, fileStorage} = services.platform;
  jest
    .spyOn(documentPicker, 'pickDocument')
    .mockResolvedValue(fileStorage.addTemporaryFile('diary.zip', 'zip'));
  await renderScreen(ExportScreen, services);

  await userEvent.press(
    await screen.findByRole('button', {name: 'Choose an archive'}),
  );

  expect(
    await screen.findByText(/hasn't finished downloading/),
  ).toBeOnTheScreen();
});

test('warns that an export before the first sync is incomplete', async () => {
  const services = await createTestServices({hasCompletedPull: false});

  await renderScreen(ExportScreen, services);

  expect(
    await screen.findByText(/only what's on this phone/),
  ).toBeOnTheScreen();
});
