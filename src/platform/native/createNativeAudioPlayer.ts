// PLACEHOLDER
import type {AudioPlayer} from '../AudioPlayer';

export function createNativeAudioPlayer(): AudioPlayer {
  return {} as AudioPlayer;
}
