import {getButton, getVisibleText, pressButton} from './support/actions';
import {disableToastTimeout} from './support/disableToastTimeout';
import {expect, test as baseTest} from './support/fixtures';
import {addConcertWithSetlists} from './support/mediaActions';

const test = baseTest.extend({
  /** The editor with two songs. An earlier concert has "Bros" and "Blush". */
  editorPage: async ({page, user, openApp}, provide) => {
    await addConcertWithSetlists(user, {date: '2018'}, 'Bros\nBlush');
    const concertId = await addConcertWithSetlists(
      user,
      {artists: ['Wolf Alice', 'Lucia']},
      'Smile\nBros',
    );
    await openApp(`/concert/${concertId}`);
    await pressButton(page, 'Edit setlist');
    await getButton(page, '2, Bros').waitFor();
    await provide(page);
  },
});

function expectSongs(page, expectedLabels) {
  const listLabels = () =>
    getButton(page, /^\d+, /).evaluateAll(rows =>
      rows.map(row => row.ariaLabel).sort(),
    );
  return expect.poll(listLabels).toEqual(expectedLabels);
}

async function typeSong(page, title) {
  await page.getByLabel('Add a song').fill(title);
  await page.getByLabel('Add a song').press('Enter');
}

test('a typed song goes to the end', async ({editorPage: page}) => {
  await typeSong(page, 'Silk');

  await expectSongs(page, ['1, Smile', '2, Bros', '3, Silk']);
});

test('a pasted setlist loses its numbering and keeps its encore', async ({
  editorPage: page,
}) => {
  await pressButton(page, 'Paste a setlist');
  await page
    .getByLabel('Setlist text')
    .fill('1. Silk\n\nEncore:\n2. Giant Peach');

  await pressButton(page, 'Add 2 songs');

  await expectSongs(page, [
    '1, Smile',
    '2, Bros',
    '3, Silk',
    '4, Giant Peach, Encore',
  ]);
});

test('several lines pasted into the song input become several songs', async ({
  editorPage: page,
}) => {
  await page.getByLabel('Add a song').fill('Silk\nGiant Peach');
  await pressButton(page, 'Add 2 songs');

  await expectSongs(page, ['1, Smile', '2, Bros', '3, Silk', '4, Giant Peach']);
});

test('a song from an earlier concert is suggested', async ({
  editorPage: page,
}) => {
  await pressButton(page, 'Add Blush');

  await expectSongs(page, ['1, Smile', '2, Bros', '3, Blush']);
});

test('dragging a handle reorders the songs', async ({editorPage: page}) => {
  await getButton(page, '1, Smile').hover();
  const firstRow = await getButton(page, '1, Smile').boundingBox();
  const handleX = firstRow.x + firstRow.width + 24;
  const getSecondRowY = async () =>
    (await getButton(page, '2, Bros').boundingBox()).y;

  // The grid ignores a drag until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.move(handleX, firstRow.y + 24);
    await page.mouse.down();
    // A drag activates on a timer, which a fast first move would cancel.
    await page.waitForTimeout(200);
    await page.mouse.move(handleX, firstRow.y + 104, {steps: 40});
    await expect
      .poll(getSecondRowY, {timeout: 2_000})
      .toBeCloseTo(firstRow.y, 0);
  }).toPass();
  await page.mouse.up();

  await expectSongs(page, ['1, Bros', '2, Smile']);
});

test('a button reorders the songs', async ({editorPage: page}) => {
  await pressButton(page, '2, Bros');

  await pressButton(page, 'Move up');
  await pressButton(page, 'Save');

  await expectSongs(page, ['1, Bros', '2, Smile']);
});

test('a note and the encore flag show on Concert Detail', async ({
  editorPage: page,
}) => {
  await pressButton(page, '2, Bros');
  await page.getByRole('textbox', {name: 'Note'}).fill('Acoustic');
  await page.getByRole('switch', {name: 'Encore'}).click();
  await pressButton(page, 'Save');

  await pressButton(page, 'Done');

  await expect(getVisibleText(page, 'Acoustic')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Encore'})).toBeVisible();
});

test('Undo puts a removed song back in its position', async ({
  editorPage: page,
}) => {
  await pressButton(page, '1, Smile');
  await disableToastTimeout(page);
  await pressButton(page, 'Remove song');
  await expectSongs(page, ['1, Bros']);

  await pressButton(page, 'Undo');

  await expectSongs(page, ['1, Smile', '2, Bros']);
});

test('each artist has a separate setlist', async ({editorPage: page}) => {
  await page.getByRole('radio', {name: 'Lucia'}).click();

  await typeSong(page, 'Summertime');

  await expectSongs(page, ['1, Summertime']);
});

test('Concert Detail marks only the song heard for the first time', async ({
  editorPage: page,
}) => {
  await pressButton(page, 'Done');

  await expect(page.getByText('First time live').locator('..')).toHaveText(
    '01SmileFirst time live',
  );
});

test("a tap on a switch's label toggles it", async ({editorPage: page}) => {
  await pressButton(page, '2, Bros');

  await page.getByRole('dialog').getByText('Encore').click();

  await expect(page.getByRole('switch', {name: 'Encore'})).toBeChecked();
});
