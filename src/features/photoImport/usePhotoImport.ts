import {sumBy} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppDispatch} from '../../store/hooks';
import {readPhoto, type PickedPhoto} from '../attachments/readPhoto';
import {importPhotos, type PhotoImportResult} from './importPhotos';
import type {PhotoMatch} from './planPhotoImport';

export interface PhotoProgress {
  task: 'reading' | 'adding';
  doneCount: number;
  totalCount: number;
}

export type FinishedImport = PhotoImportResult & {matches: PhotoMatch[]};

interface PhotoImport {
  photos: PickedPhoto[];
  progress?: PhotoProgress;
  result?: FinishedImport;
  /** Adds to the photos that were picked before. */
  pickPhotos: () => Promise<void>;
  addPhotos: (matches: PhotoMatch[]) => Promise<void>;
  cancelTask: () => void;
}

export function usePhotoImport(): PhotoImport {
  const {t} = useTranslation('attachments');
  const {imagePicker, fileStorage, haptics} = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const reportUnexpectedError = useErrorReporter();
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [progress, setProgress] = useState<PhotoProgress>();
  const [result, setResult] = useState<FinishedImport>();
  const controllerRef = useRef<AbortController>(null);
  const temporaryUrisRef = useRef<string[]>([]);

  // The picker's copies of hundreds of originals take gigabytes.
  useEffect(() => {
    const temporaryUris = temporaryUrisRef.current;
    return () => {
      controllerRef.current?.abort();
      for (const uri of temporaryUris)
        fileStorage.deletePath(uri).catch(reportUnexpectedError);
    };
  }, [fileStorage, reportUnexpectedError]);

  function startTask(
    task: PhotoProgress['task'],
    totalCount: number,
  ): AbortSignal {
    controllerRef.current = new AbortController();
    setProgress({task, doneCount: 0, totalCount});
    return controllerRef.current.signal;
  }

  async function pickPhotos(): Promise<void> {
    const signal = startTask('reading', 0);
    const readPhotos: PickedPhoto[] = [];
    try {
      const files = await imagePicker.pickOriginalImages();
      temporaryUrisRef.current.push(...files.map(file => file.uri));
      for (const file of files) {
        if (signal.aborted) break;
        setProgress({
          task: 'reading',
          doneCount: readPhotos.length,
          totalCount: files.length,
        });
        readPhotos.push(await readPhoto(fileStorage, file));
      }
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: t('pickFailed')});
    }
    setPhotos(earlierPhotos => [...earlierPhotos, ...readPhotos]);
    setProgress(undefined);
  }

  async function addPhotos(matches: PhotoMatch[]): Promise<void> {
    const totalCount = sumBy(matches, match => match.photosToAdd.length);
    const importResult = await dispatch(
      importPhotos(matches, {
        signal: startTask('adding', totalCount),
        onProgress: doneCount =>
          setProgress({task: 'adding', doneCount, totalCount}),
      }),
    );
    if (importResult.concertIds.length === totalCount) haptics.playSuccess();
    setResult({...importResult, matches});
    setProgress(undefined);
  }

  return {
    photos,
    progress,
    result,
    pickPhotos,
    addPhotos,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
