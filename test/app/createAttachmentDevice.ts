import {createHeadlessDevice} from '../../dev/createHeadlessDevice';
import {selectAttachments} from '../../src/database/queries/attachmentQueries';
import {addAttachment} from '../../src/features/attachments/addAttachment';
import {createStore} from '../../src/store/createStore';
import {ATTACHMENTS_DIRECTORY} from '../../src/sync/attachmentPaths';
import {uploadPendingAttachments} from '../../src/sync/attachmentUploads';
import {createFakeFileStorage} from '../fakes/createFakeFileStorage';
import {createFakeFileTransfer} from '../fakes/createFakeFileTransfer';
import {createFakeImageResizer} from '../fakes/createFakeImageResizer';

/** A headless device with a store and in-memory files. Without arguments it has no server. */
export async function createAttachmentDevice(apiUrl = '', token = '') {
  const {database, syncRecords} = await createHeadlessDevice(apiUrl, token);
  const fileStorage = createFakeFileStorage();
  const platform = {
    fileStorage,
    fileTransfer: createFakeFileTransfer(fileStorage),
    imageResizer: createFakeImageResizer(fileStorage),
  };
  const {dispatch, getState} = createStore(
    {apiUrl, database, platform, reportUnexpectedError: () => {}},
    {session: {token, account: null, isExpired: false, isOnboarding: false}},
  );
  const uploadFiles = () =>
    dispatch(uploadPendingAttachments(new AbortController().signal));

  return {
    ...platform,
    database,
    dispatch,
    getState,
    syncRecords,
    uploadFiles,
    /** Takes a file from `buildFiles`. */
    addFile: (concertId, {name, buffer}, kind = 'photo') =>
      dispatch(
        addAttachment(
          concertId,
          fileStorage.addTemporaryFile(name, buffer),
          kind,
        ),
      ),
    listAttachments: concertId => selectAttachments(database, concertId),
    listStoredFileNames: () =>
      fileStorage.listFileNames(
        fileStorage.getDocumentUri(ATTACHMENTS_DIRECTORY),
      ),
    async syncRecordsAndFiles() {
      await syncRecords();
      await uploadFiles();
      await syncRecords();
    },
  };
}
