import {TurboModuleRegistry, type TurboModule} from 'react-native';

type MusicKitStatus = {
  /** `playing`, `paused`, or `ended` once the song has played to its end. */
  state: string;
  positionMs: number;
};

export interface Spec extends TurboModule {
  /** Requests MusicKit authorization if it is undetermined. Never rejects. */
  canPlayFullSongs(): Promise<boolean>;
  /** Replaces the queue with one catalogue song, and resolves once it plays. */
  playSong(catalogId: string): Promise<void>;
  pauseSong(): Promise<void>;
  resumeSong(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  stopSong(): Promise<void>;
  getStatus(): Promise<MusicKitStatus>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeMusicKitPlayer');
