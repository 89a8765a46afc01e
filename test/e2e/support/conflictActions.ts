import {editConcertFields} from '../../../src/database/mutations/updateConcert';

/** Edits the concert on the user's headless device, and syncs that device. */
export async function editOnOtherDevice(user, concertId, edit) {
  await editConcertFields(user.database, concertId, edit, Date.now());
  await user.syncRecords();
}

/** The app syncs when it comes back online. */
export async function triggerSync({page, context}) {
  await context.setOffline(true);
  const pull = page.waitForResponse('**/sync/pull*');
  await context.setOffline(false);
  await pull;
}
