import {TurboModuleRegistry, type TurboModule} from 'react-native';

type MusicKitStatus = {
  /** Empty while the queue has no current song. */
  catalogId: string;
  isPlaying: boolean;
  positionMs: number;
};

export interface Spec extends TurboModule {
  /** Requests MusicKit authorization if it is undetermined. Never rejects. */
  canPlayFullSongs(): Promise<boolean>;
  /** Replaces the queue with the playable songs, and resolves once the one at `startIndex` plays. */
  playSongs(catalogIds: string[], startIndex: number): Promise<void>;
  pauseSong(): Promise<void>;
  resumeSong(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  stopSong(): Promise<void>;
  getStatus(): Promise<MusicKitStatus>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeMusicKitPlayer');
