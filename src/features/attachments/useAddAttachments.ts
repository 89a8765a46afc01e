import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {PickedFile} from '../../platform/PickedFile';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppDispatch} from '../../store/hooks';
import {addAttachment} from './addAttachment';
import {addPhoto} from './addPhoto';
import {readPhoto} from './readPhoto';

export interface AdditionStatus {
  /** The file that is being stored, counted from 1. */
  progress?: {number: number; count: number};
  refusals: {fileName: string; reason: string}[];
}

export type AddFiles = (
  files: PickedFile[],
  kind: Attachment['kind'],
) => Promise<void>;

/** A refused file does not stop the files after it. */
export function useAddAttachments(
  concertId: string,
): [AddFiles, AdditionStatus] {
  const {t} = useTranslation('attachments');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {fileStorage, haptics} = usePlatform();
  const [status, setStatus] = useState<AdditionStatus>({refusals: []});

  async function addFile(
    file: PickedFile,
    kind: Attachment['kind'],
  ): Promise<void> {
    if (kind !== 'photo') return dispatch(addAttachment(concertId, file, kind));
    return dispatch(addPhoto(concertId, await readPhoto(fileStorage, file)));
  }

  const addFiles: AddFiles = async (files, kind) => {
    if (files.length === 0) return;
    const refusals: AdditionStatus['refusals'] = [];
    for (const [index, file] of files.entries()) {
      setStatus({
        progress: {number: index + 1, count: files.length},
        refusals: [],
      });
      await addFile(file, kind).catch((error: unknown) =>
        refusals.push({
          fileName: file.fileName,
          reason: getErrorMessage(error, 'attachments'),
        }),
      );
    }
    setStatus({refusals});
    if (refusals.length === 0) haptics.playSuccess();
    else showToast({message: t('notAdded', {count: refusals.length})});
  };

  return [addFiles, status];
}
