import {findNotesConflicts} from '@stublight/domain/records/notesVersions';
import {selectConcert} from '../../src/database/queries/concertQueries';
import {addSetlist} from '../builders/addSetlist';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  getButton,
  getVisibleText,
  pickCalendarDate,
  pressButton,
} from './support/actions';
import {editOnOtherDevice, triggerSync} from './support/conflictActions';
import {expect, test} from './support/fixtures';

/** Returns the notes on the other device, then each conflict. */
async function pullNotesTexts(user, concertId) {
  await user.syncRecords();
  const concert = await selectConcert(user.database, concertId, Date.now());
  return concert && [concert.notes, ...findNotesConflicts(concert)];
}

async function typeNotes(page, notes) {
  await pressButton(page, 'Edit notes');
  await page.getByRole('textbox', {name: 'Notes'}).fill(notes);
}

for (const [choice, expectedNotes] of [
  ['Keep both', 'Loud\nRain\nMet Sam'],
  ['Use this one', 'Loud\nMet Sam'],
  ['Discard', 'Loud\nRain'],
]) {
  test(`"${choice}" resolves concurrent notes on both devices`, async ({
    page,
    user,
    openApp,
  }) => {
    const [concertId] = await user.addConcerts({notes: 'Loud'});
    await openApp(`/concert/${concertId}`);
    await typeNotes(page, 'Loud\nRain');
    await editOnOtherDevice(user, concertId, {notes: 'Loud\nMet Sam'});
    await pressButton(page, 'Save');

    await pressButton(page, choice);

    await expect
      .poll(() => pullNotesTexts(user, concertId))
      .toEqual([expectedNotes]);
  });
}

test('an open form survives a deletion on another device', async ({
  page,
  context,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({notes: 'Loud'});
  await openApp(`/concert/${concertId}`);
  await typeNotes(page, 'Still typing');
  await editOnOtherDevice(user, concertId, {deletedAt: Date.now()});
  await triggerSync({page, context});

  await pressButton(page, 'Restore and save');

  await expect
    .poll(() => pullNotesTexts(user, concertId))
    .toEqual(['Still typing']);
});

test('a name corrected in place keeps its songs', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({artists: ['Radiohed']});
  await addSetlist(user.database, concertId, 'Airbag');
  await user.syncRecords();
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'Add notes');

  await pressButton(page, 'Edit Radiohed');
  await page
    .getByRole('textbox', {name: 'Name', exact: true})
    .fill('Radiohead');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await page.getByRole('heading', {name: 'Radiohead'}).first().waitFor();
  await expect(getVisibleText(page, 'Airbag')).toBeVisible();
});

test('a cancelled concert shows as upcoming once its date moves', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({
    ...buildRelativeSchedule(96),
    status: 'cancelled',
  });
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'Add notes');

  await pressButton(page, /^Date/);
  await pickCalendarDate(page, buildRelativeSchedule(960).date);

  await expect(page.getByRole('radio', {name: 'Upcoming'})).toBeChecked();
});

test('restoring from Recently deleted warns of a duplicate', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({}, {});
  await editOnOtherDevice(user, concertId, {deletedAt: Date.now()});
  await openApp('/recently-deleted');

  await pressButton(page, 'Restore Wolf Alice');

  await expect(getButton(page, 'Restore anyway')).toBeVisible();
});
