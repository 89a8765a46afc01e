import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {buildSong} from '../../../test/builders/buildSong';
import {sessionEnded} from '../../store/sessionSlice';
import {SongRow} from './components/SongRow';
import {MiniPlayer} from './MiniPlayer';
import {playQueue} from './playerThunks';
import {usePlaybackController} from './usePlaybackController';

const QUEUE = {id: 'queue', songs: [buildSong('Silk'), buildSong('Bros')]};
const HALFWAY_EVENT = {
  type: 'progress',
  positionMs: 15_000,
  durationMs: 30_000,
};

function ScreenWithPlayer() {
  usePlaybackController();
  return (
    <>
      <SongRow song={QUEUE.songs[0]} />
      <MiniPlayer />
    </>
  );
}

async function renderPlayingQueue() {
  const services = await createTestServices({isOnline: true});
  await services.store.dispatch(playQueue(QUEUE, 0));
  await renderScreen(ScreenWithPlayer, services);
  return {store: services.store, audioPlayer: services.platform.audioPlayer};
}

/** Returns the props of each native view. A view that renders again gets a new props object. */
function getViewProps() {
  return screen.root
    .findAll(node => typeof node.type === 'string')
    .map(node => node.props);
}

test('progress re-renders only the progress bar', async () => {
  const {audioPlayer} = await renderPlayingQueue();
  const initialProps = getViewProps();

  await act(() => audioPlayer.emitEvent(HALFWAY_EVENT));

  const changedProps = getViewProps().filter(
    props => !initialProps.includes(props),
  );
  expect(changedProps.map(props => props.testID)).toStrictEqual([
    'mini-progress-bar',
  ]);
  expect(screen.getByTestId('mini-progress-bar')).toHaveStyle({width: '50%'});
});

test('a screen reader seeks in steps of five seconds', async () => {
  const {audioPlayer} = await renderPlayingQueue();
  await act(() => audioPlayer.emitEvent(HALFWAY_EVENT));
  await userEvent.press(screen.getByRole('button', {name: /^Now playing/}));

  await act(() =>
    fireEvent(
      screen.getByRole('slider', {name: 'Position in song'}),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'increment'},
      },
    ),
  );

  await waitFor(() => expect(audioPlayer.positionMs).toBe(20_000));
});

test('signing out stops the music and removes the bar', async () => {
  const {store, audioPlayer} = await renderPlayingQueue();

  await act(async () => store.dispatch(sessionEnded('signedOut')));

  expect(audioPlayer.isPlaying).toBe(false);
  expect(screen.queryByRole('button', {name: /^Now playing/})).toBeNull();
});
