import {buildSong} from '../../../test/builders/buildSong';
import {createFakeAudioPlayer} from '../../../test/fakes/createFakeAudioPlayer';
import {createStore} from '../../store/createStore';
import {sessionEnded} from '../../store/sessionSlice';
import {connectivityChanged} from '../../store/syncSlice';
import {
  closeArtistQueue,
  closePlayer,
  handlePlaybackEvent,
  playNextSong,
  playPreviousSong,
  playQueue,
  playQueueFromStart,
  seekToPosition,
  togglePlayback,
} from './playerThunks';

const QUEUE = {
  id: 'queue',
  songs: [
    buildSong('Silk'),
    buildSong('Bros'),
    buildSong('Lisbon', {previewUrl: null}),
    buildSong('Blush'),
  ],
};

function createPlayer({musicLinked = false, isSubscriber = false} = {}) {
  const audioPlayer = Object.assign(createFakeAudioPlayer(), {isSubscriber});
  const store = createStore(
    {platform: {audioPlayer}},
    {session: {account: {musicLinked}}},
  );
  return {
    audioPlayer,
    dispatch: store.dispatch,
    getPlayerState: () => store.getState().player,
  };
}

/** Starts the first song, and resolves with a function that lets its load finish. */
function startSlowLoad({audioPlayer, dispatch}) {
  const {playPreview} = audioPlayer;
  return new Promise(provideFinishLoad => {
    vi.spyOn(audioPlayer, 'playPreview').mockImplementationOnce(async url => {
      await new Promise(finishLoad => provideFinishLoad(finishLoad));
      await playPreview(url);
    });
    dispatch(playQueue(QUEUE, 0));
  });
}

test.each([
  [{musicLinked: false, isSubscriber: true}, 'https://audio.test/Silk'],
  [{musicLinked: true, isSubscriber: false}, 'https://audio.test/Silk'],
  [{musicLinked: true, isSubscriber: true}, 'Silk'],
])('for %o the source is %s', async (account, expectedSource) => {
  const {audioPlayer, dispatch} = createPlayer(account);

  await dispatch(playQueue(QUEUE, 0));

  expect(audioPlayer.source).toBe(expectedSource);
});

test('falls back to the preview when the full song fails', async () => {
  const {audioPlayer, dispatch, getPlayerState} = createPlayer({
    musicLinked: true,
    isSubscriber: true,
  });
  vi.spyOn(audioPlayer, 'playFullSongs').mockRejectedValue(
    new Error('Unplayable'),
  );

  await dispatch(playQueue(QUEUE, 0));

  expect(getPlayerState()).toMatchObject({status: 'playing', isPreview: true});
});

test('follows a skip on the lock screen without restarting the queue', async () => {
  const {audioPlayer, dispatch, getPlayerState} = createPlayer({
    musicLinked: true,
    isSubscriber: true,
  });
  const playFullSongs = vi.spyOn(audioPlayer, 'playFullSongs');
  await dispatch(playQueue(QUEUE, 0));

  await dispatch(handlePlaybackEvent({type: 'songChanged', index: 2}));

  expect(getPlayerState()).toMatchObject({status: 'playing', currentIndex: 2});
  expect(playFullSongs).toHaveBeenCalledOnce();
});

test('the end of a preview starts the next song that has one', async () => {
  const {audioPlayer, dispatch} = createPlayer();
  await dispatch(playQueue(QUEUE, 1));

  await dispatch(handlePlaybackEvent({type: 'ended'}));

  expect(audioPlayer.source).toBe('https://audio.test/Blush');
});

test('a repeated end event skips no song', async () => {
  const {dispatch, getPlayerState} = createPlayer();
  await dispatch(playQueue(QUEUE, 0));

  await Promise.all([
    dispatch(handlePlaybackEvent({type: 'ended'})),
    dispatch(handlePlaybackEvent({type: 'ended'})),
  ]);

  expect(getPlayerState().currentIndex).toBe(1);
});

test('stops on the last song of the queue', async () => {
  const {dispatch, getPlayerState} = createPlayer();
  await dispatch(playQueue(QUEUE, 3));

  await dispatch(handlePlaybackEvent({type: 'ended'}));

  expect(getPlayerState()).toMatchObject({status: 'stopped', currentIndex: 3});
});

test('toggles between paused and playing', async () => {
  const {audioPlayer, dispatch} = createPlayer();
  await dispatch(playQueue(QUEUE, 0));

  await dispatch(togglePlayback());
  expect(audioPlayer.isPlaying).toBe(false);

  await dispatch(togglePlayback());
  expect(audioPlayer.isPlaying).toBe(true);
});

test.each([
  [1_000, 0],
  [10_000, 1],
])(
  'Previous at %i ms into song 1 plays song %i',
  async (positionMs, expectedIndex) => {
    const {dispatch, getPlayerState} = createPlayer();
    await dispatch(playQueue(QUEUE, 1));
    await dispatch(seekToPosition(positionMs));

    await dispatch(playPreviousSong());

    expect(getPlayerState()).toMatchObject({
      currentIndex: expectedIndex,
      positionMs: 0,
    });
  },
);

test('Previous skips a song that has no preview', async () => {
  const {audioPlayer, dispatch} = createPlayer();
  await dispatch(playQueue(QUEUE, 3));

  await dispatch(playPreviousSong());

  expect(audioPlayer.source).toBe('https://audio.test/Bros');
});

test('playing from the start skips a first song that has no preview', async () => {
  const {audioPlayer, dispatch} = createPlayer();

  await dispatch(playQueueFromStart({...QUEUE, songs: QUEUE.songs.slice(2)}));

  expect(audioPlayer.source).toBe('https://audio.test/Blush');
});

test('a slow load does not replace a song that was selected later', async () => {
  const player = createPlayer();
  const finishLoad = await startSlowLoad(player);

  const skip = player.dispatch(playNextSong());
  finishLoad();
  await skip;

  expect(player.audioPlayer.source).toBe('https://audio.test/Bros');
});

test('closing the player during a load leaves it silent', async () => {
  const player = createPlayer();
  const finishLoad = await startSlowLoad(player);

  const closing = player.dispatch(closePlayer());
  finishLoad();
  await closing;

  expect(player.audioPlayer.isPlaying).toBe(false);
});

test('reports a selected song that has no preview', async () => {
  const {dispatch, getPlayerState} = createPlayer();

  await dispatch(playQueue(QUEUE, 2));

  expect(getPlayerState().failure).toBe('noPreview');
});

test('reports that the next song cannot load offline', async () => {
  const {dispatch, getPlayerState} = createPlayer();
  await dispatch(playQueue(QUEUE, 0));
  dispatch(connectivityChanged(false));

  await dispatch(playNextSong());

  expect(getPlayerState().failure).toBe('offline');
});

test('Play retries a song that failed to load', async () => {
  const {audioPlayer, dispatch, getPlayerState} = createPlayer();
  vi.spyOn(audioPlayer, 'playPreview').mockRejectedValueOnce(
    new Error('Unreachable'),
  );
  await dispatch(playQueue(QUEUE, 0));
  expect(getPlayerState().failure).toBe('playerError');

  await dispatch(togglePlayback());

  expect(getPlayerState()).toMatchObject({status: 'playing', failure: null});
});

test('ignores a queue that arrives after a sign-out', async () => {
  const {audioPlayer, dispatch} = createPlayer();
  dispatch(sessionEnded('signedOut'));

  await dispatch(playQueue(QUEUE, 0));

  expect(audioPlayer.isPlaying).toBe(false);
});

test.each([
  ['artist-2', undefined],
  ['artist-3', 'artist-1,artist-2'],
])('a new match for %s leaves the queue %s', async (artistId, expectedId) => {
  const {dispatch, getPlayerState} = createPlayer();
  await dispatch(playQueue({...QUEUE, id: 'artist-1,artist-2'}, 0));

  await dispatch(closeArtistQueue(artistId));

  expect(getPlayerState().queue?.id).toBe(expectedId);
});
