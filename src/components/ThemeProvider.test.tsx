import {act} from '@testing-library/react-native';
import {View} from 'react-native';
import {createTestServices, renderScreen} from '../../test/app/renderScreen';
import {settingsChanged} from '../store/settingsSlice';

test("gives the system's dialogs the chosen theme", async () => {
  const services = await createTestServices();
  await renderScreen(View, services);

  await act(async () =>
    services.store.dispatch(settingsChanged({colorScheme: 'light'})),
  );

  expect(services.platform.display.setColorScheme).toHaveBeenLastCalledWith(
    'light',
  );
});
