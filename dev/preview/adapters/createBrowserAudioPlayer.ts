// PLACEHOLDER
import type {AudioPlayer} from '../../../src/platform/AudioPlayer';

export function createBrowserAudioPlayer(): AudioPlayer {
  return {} as AudioPlayer;
}
