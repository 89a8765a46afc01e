import {createTestServices} from '../../test/app/renderScreen';
import {loadPersistedState} from './persistence';
import {sessionEnded} from './sessionSlice';

afterEach(() => jest.useRealTimers());

test('writes the session again after secure storage has refused it', async () => {
  const {store, platform} = await createTestServices();
  jest.useFakeTimers();
  await jest.advanceTimersByTimeAsync(0);
  jest
    .spyOn(platform.secureStorage, 'setItem')
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));

  store.dispatch(sessionEnded('revoked'));
  await jest.advanceTimersByTimeAsync(2_000);

  const {session} = await loadPersistedState(platform.secureStorage);
  expect(session).toMatchObject({token: null, endReason: 'revoked'});
});
