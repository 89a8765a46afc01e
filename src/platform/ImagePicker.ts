import type {PickedFile} from './PickedFile';

export type CameraResult =
  | {status: 'captured'; file: PickedFile}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface ImagePicker {
  takePhoto(): Promise<CameraResult>;
  /** Resolves with no files when the user cancels. */
  pickImages(maxCount: number): Promise<PickedFile[]>;
  /** Like `pickImages`, but each file is an unchanged copy, with its EXIF data and position. */
  pickOriginalImages(maxCount?: number): Promise<PickedFile[]>;
}
