import {act, renderAsync, screen, waitFor} from '@testing-library/react-native';
import {createTestServices} from '../test/app/renderScreen';
import {addConcerts} from '../test/builders/addConcerts';
import {buildSong} from '../test/builders/buildSong';
import {App} from './App';
import {playQueue} from './features/music/playerThunks';

async function launchApp() {
  const services = await createTestServices({isOnline: true});
  await addConcerts(services.database, {artists: ['Mogwai']});
  const servicesPromise = Promise.resolve(services);
  await renderAsync(<App loadServices={() => servicesPromise} />);
  await screen.findByText('Mogwai');
  return services;
}

test('enables deep links by the time that Home shows', async () => {
  const {platform} = await launchApp();

  expect(platform.snapshotPublisher.enableDeepLinks).toHaveBeenCalledTimes(1);
});

test('refreshes the widgets after a launch', async () => {
  const {platform} = await launchApp();

  await waitFor(() =>
    expect(platform.snapshotPublisher.publishSnapshot).toHaveBeenCalled(),
  );
});

test('a tick of the player re-renders no row of Home', async () => {
  const {store, platform} = await launchApp();
  await act(() =>
    store.dispatch(playQueue({id: 'queue', songs: [buildSong('Silk')]}, 0)),
  );
  const initialProps = screen.getByText('Mogwai').props;

  await act(() =>
    platform.audioPlayer.emitEvent({
      type: 'progress',
      positionMs: 15_000,
      durationMs: 30_000,
    }),
  );

  expect(screen.getByTestId('mini-progress-bar')).toHaveStyle({width: '50%'});
  expect(screen.getByText('Mogwai').props === initialProps).toBe(true);
});
