import type {DiarySnapshot} from '@stublight/domain/widgets/diarySnapshot';

/** The app's side of the widgets, the watch and the voice assistant. */
export interface SnapshotPublisher {
  publishSnapshot(snapshot: DiarySnapshot): Promise<void>;
  /** Call once navigation listens for links. Until then iOS holds the link that launched the app. */
  enableDeepLinks(): void;
}
