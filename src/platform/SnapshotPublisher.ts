import type {DiarySnapshot} from '@stublight/domain/widgets/diarySnapshot';

/** The app's side of the widgets, the watch and the voice assistant. */
export interface SnapshotPublisher {
  publishSnapshot(snapshot: DiarySnapshot): Promise<void>;
  /** Call once navigation listens for links: a voice command that launched the app waits for it. */
  enableVoiceLinks(): void;
}
