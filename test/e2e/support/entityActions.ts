import {addWishlistItem} from '../../../src/database/mutations/wishlistMutations';
import {findEntityId} from '../../builders/entityRecords';
import {getButton, pressButton} from './actions';

/** Returns the path of the Artist or Venue page of a record in the user's diary. */
export async function getEntityPath(user, table, name) {
  const id = await findEntityId(user.database, table, name);
  return table === 'artists' ? `/artist/${id}` : `/venue/${id}`;
}

export async function submitNewName(page, name) {
  await pressButton(page, 'More');
  await pressButton(page, /^Rename/);
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await pressButton(page, 'Save');
}

/** Stops at the confirmation. */
export async function chooseMergeTarget(page, targetName) {
  await pressButton(page, 'More');
  await pressButton(page, /^Merge into another/);
  await page.getByText(/^Choose the .* to keep/).waitFor();
  await pressButton(page, new RegExp(`^${targetName}`));
  await getButton(page, 'Merge').waitFor();
}

/** `notesByName` maps each wishlisted artist's name to a note or null. */
export async function openWishlist({user, openApp}, notesByName = {}) {
  for (const [name, note] of Object.entries(notesByName))
    await addWishlistItem(user.database, {name}, note, Date.now());
  await user.syncRecords();
  await openApp('/discover?segment=wishlist');
}
