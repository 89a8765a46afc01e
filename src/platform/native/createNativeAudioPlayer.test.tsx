import {DeviceEventEmitter} from 'react-native';
import {Sound} from 'react-native-nitro-sound';
import {buildSong} from '../../../test/builders/buildSong';
import {createNativeAudioPlayer} from './createNativeAudioPlayer';
import NativeAudioFocus from './specs/NativeAudioFocus';
import NativeMusicKitPlayer from './specs/NativeMusicKitPlayer';

jest.mock('react-native-nitro-sound', () => ({Sound: {}}));
jest.mock('./specs/NativeAudioFocus', () => ({}));
jest.mock('./specs/NativeMusicKitPlayer', () => ({}));

const PREVIEW_URL = 'https://audio.test/Silk';
const SONGS = [buildSong('Silk'), buildSong('Bros', {durationMs: 90_000})];

let player, events, isAudible;

function loseFocus() {
  DeviceEventEmitter.emit('focusLost');
}

function reportMusicKitStatus(status) {
  NativeMusicKitPlayer.getStatus = async () => status;
  return jest.advanceTimersByTimeAsync(500);
}

beforeEach(() => {
  jest.useFakeTimers();
  isAudible = false;
  Object.assign(Sound, {
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    startPlayer: async () => (isAudible = true),
    resumePlayer: async () => (isAudible = true),
    pausePlayer: async () => (isAudible = false),
    stopPlayer: async () => (isAudible = false),
  });
  Object.assign(NativeAudioFocus, {
    requestFocus: jest.fn().mockResolvedValue(true),
    onFocusLost: listener =>
      DeviceEventEmitter.addListener('focusLost', listener),
  });
  Object.assign(NativeMusicKitPlayer, {
    playSongs: jest.fn(),
    stopSong: jest.fn(),
  });
  events = [];
  player = createNativeAudioPlayer();
  player.setListener(event => events.push(event));
});

afterEach(() => player.stopPlayback());

test('pauses a preview that loses the audio focus', async () => {
  await player.playPreview(PREVIEW_URL);

  loseFocus();

  expect(isAudible).toBe(false);
  expect(events).toEqual([{type: 'paused'}]);
});

test('stops a preview that lost the focus while it loaded', async () => {
  const loading = player.playPreview(PREVIEW_URL);

  loseFocus();

  await expect(loading).rejects.toThrow('lost while loading');
  expect(isAudible).toBe(false);
});

test('does not resume while the system refuses the focus', async () => {
  await player.playPreview(PREVIEW_URL);
  loseFocus();
  NativeAudioFocus.requestFocus.mockResolvedValue(false);

  await expect(player.resumePlayback()).rejects.toThrow('refused');
  expect(isAudible).toBe(false);
});

test('ignores the focus once the preview has stopped', async () => {
  await player.playPreview(PREVIEW_URL);
  await player.stopPlayback();

  loseFocus();

  expect(events).toEqual([]);
});

test('gives MusicKit the whole queue', async () => {
  await player.playFullSongs(SONGS, 1);

  expect(NativeMusicKitPlayer.playSongs).toHaveBeenCalledWith(
    ['Silk', 'Bros'],
    1,
  );
});

test('reports the song that MusicKit has moved to', async () => {
  await player.playFullSongs(SONGS, 0);

  await reportMusicKitStatus({
    catalogId: 'Bros',
    isPlaying: true,
    positionMs: 7,
  });

  expect(events).toEqual([
    {type: 'songChanged', index: 1},
    {type: 'progress', positionMs: 7, durationMs: 90_000},
  ]);
});

test('reports a call at the start of a full song as a pause', async () => {
  await player.playFullSongs(SONGS, 0);

  await reportMusicKitStatus({
    catalogId: 'Silk',
    isPlaying: false,
    positionMs: 0,
  });

  expect(events).toEqual([{type: 'paused'}]);
});
