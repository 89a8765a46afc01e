import {readFile} from 'node:fs/promises';
import {pressButton} from './actions';

/** Presses the button that opens the document picker, and picks `content`. */
export async function pickDocument(page, buttonName, fileName, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Presses the button that opens the share sheet, and returns the shared file's bytes. */
export async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

export function pickCsv(page, lines) {
  return pickDocument(page, 'Choose a file', 'gigs.csv', lines.join('\n'));
}

export async function previewCsv(page, lines) {
  await pickCsv(page, lines);
  await pressButton(page, 'Preview shows');
  await page.getByText('Ready', {exact: true}).waitFor();
}

export async function importCsvLines(page, lines) {
  await previewCsv(page, lines);
  await pressButton(page, /^Import \d+ shows?$/);
  await page.getByText("They're in your diary").waitFor();
}
