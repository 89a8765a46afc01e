import {createNotesVersion} from '@stublight/domain/records/notesVersions';
import {addSetlist} from '../builders/addSetlist';
import {getButton, pressButton} from '../e2e/support/actions';
import {editOnOtherDevice, triggerSync} from '../e2e/support/conflictActions';

const NOTES = 'The whole room sang the encore back.';

async function openEditForm({page, user, openApp}, overrides) {
  const [concertId] = await user.addConcerts({
    artists: ['Radiohed', 'Caribou'],
    notes: NOTES,
    ...overrides,
  });
  await addSetlist(user.database, concertId, 'Airbag\nLucky\nLet Down');
  await user.syncRecords();
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'Edit notes');
  await getButton(page, 'Save').waitFor();
  return concertId;
}

export const scenes = [
  {
    name: 'notes-conflict',
    async open({page, user, openApp}) {
      const [concertId] = await user.addConcerts({
        notes: `${NOTES}\nLost a shoe in the pit.`,
      });
      await editOnOtherDevice(user, concertId, {
        notesVersions: [
          createNotesVersion(`${NOTES}\nMet Sam by the merch stand.`),
        ],
      });
      await openApp(`/concert/${concertId}`);
      await getButton(page, 'Keep both').evaluate(button =>
        button.scrollIntoView({block: 'center'}),
      );
    },
  },
  {
    name: 'form-deleted',
    async open(fixtures) {
      const concertId = await openEditForm(fixtures, {rating: 4});
      await fixtures.page.getByRole('radio', {name: 'Missed'}).click();
      await editOnOtherDevice(fixtures.user, concertId, {
        deletedAt: Date.now(),
      });
      await triggerSync(fixtures);
      await getButton(fixtures.page, 'Restore and save').waitFor();
    },
  },
  {
    name: 'setlist-editor-deleted',
    async open(fixtures) {
      const concertId = await openEditForm(fixtures);
      await pressButton(fixtures.page, 'Setlist');
      await pressButton(fixtures.page, 'Open the setlist editor');
      await getButton(fixtures.page, 'Done').waitFor();
      await editOnOtherDevice(fixtures.user, concertId, {
        deletedAt: Date.now(),
      });
      await triggerSync(fixtures);
      await getButton(fixtures.page, 'Restore').waitFor();
    },
  },
  {
    name: 'edit-artist',
    async open(fixtures) {
      await openEditForm(fixtures);
      await pressButton(fixtures.page, 'Edit Caribou');
      await getButton(fixtures.page, 'Done').waitFor();
    },
  },
  {
    name: 'remove-artist',
    async open(fixtures) {
      await openEditForm(fixtures);
      await pressButton(fixtures.page, 'Remove Radiohed');
      await getButton(fixtures.page, 'Correct the name').waitFor();
    },
  },
  {
    name: 'restore-duplicate',
    async open({page, user, openApp}) {
      const [concertId] = await user.addConcerts({}, {});
      await editOnOtherDevice(user, concertId, {
        deletedAt: Date.parse('2025-01-01'),
      });
      await openApp('/recently-deleted');
      await pressButton(page, 'Restore Wolf Alice');
      await getButton(page, 'Restore anyway').waitFor();
    },
  },
];
