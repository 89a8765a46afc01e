import {sendApiRequest} from '../../../src/http/sendApiRequest';
import {createAttachmentDevice} from '../../app/createAttachmentDevice';
import {addSetlist} from '../../builders/addSetlist';
import {pressButton} from './actions';

export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** `sourceName` is a row of the add sheet. */
export async function attachFiles(page, sourceName, files) {
  await pressButton(page, 'Add photos or tickets');
  await chooseFiles(page, sourceName, files);
}

/** Adds and uploads files on another device. `filesByKind` is such as `{photo: [file]}`. */
export async function uploadAttachments({stack, user}, concertId, filesByKind) {
  const device = await createAttachmentDevice(stack.url, user.token);
  await device.syncRecords();
  for (const [kind, files] of Object.entries(filesByKind)) {
    for (const file of files) await device.addFile(concertId, file, kind);
  }
  await device.syncRecordsAndFiles();
}

/** Takes one setlist text for each artist from the headliner down, and returns the concert id. */
export async function addConcertWithSetlists(user, overrides, ...setlistTexts) {
  const [concertId] = await user.addConcerts(overrides);
  for (const [lineupIndex, text] of setlistTexts.entries())
    await addSetlist(user.database, concertId, text, lineupIndex);
  await user.syncRecords();
  return concertId;
}

/** Returns the `token` and `url` of the concert's share link. */
export function createShareLink({stack, user}, concertId) {
  return sendApiRequest(
    {apiUrl: stack.url, token: user.token},
    {method: 'POST', path: `/share/${concertId}`},
  );
}
