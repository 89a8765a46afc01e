import {Linking} from 'react-native';
import {createLinkingOptions} from './linking';

test('waits for a launch link that takes a second to arrive', async () => {
  jest.useFakeTimers();
  Linking.getInitialURL.mockImplementation(
    () =>
      new Promise(resolve => setTimeout(resolve, 1_000, 'stublight://next')),
  );

  const url = createLinkingOptions('https://api.test', true).getInitialURL();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await url).toBe('stublight://next');
});
