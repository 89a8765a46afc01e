import {pressButton} from './actions';

export async function submitDescription(page, text) {
  await page.getByLabel('Your show').fill(text);
  await pressButton(page, 'Fill in the details');
}

async function pickFiles(page, buttonName, buffersByName) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles(
    Object.entries(buffersByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}

/** `images` is one JPEG or several. */
export function pickScanImage(
  page,
  images,
  buttonName = 'Choose from gallery',
) {
  const entries = [images]
    .flat()
    .map((image, index) => [`ticket-${index + 1}.jpg`, image]);
  return pickFiles(page, buttonName, Object.fromEntries(entries));
}

export function pickBookingFile(page, name, buffer) {
  return pickFiles(page, 'Choose a file', {[name]: buffer});
}

/** The preview's stand-in for a file from another app. */
export function dropFile(page, name, buffer) {
  return page.evaluate(
    ([fileName, bytes]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], fileName));
      window.dispatchEvent(new DragEvent('drop', {dataTransfer}));
    },
    [name, [...buffer]],
  );
}

export function denyCamera(page) {
  return page.evaluate(() =>
    localStorage.setItem('cameraPermission', 'denied'),
  );
}

export function exhaustExtractionQuota(pool, userId) {
  return pool.query(
    `insert into extraction_counts values ($1, date_trunc('month', now() at time zone 'UTC'), 3)`,
    [userId],
  );
}

export async function allowBios(page) {
  await pressButton(page, 'Get a bio');
  await pressButton(page, /^Allow$/);
}

/** Opens Ask History once a diary with a past concert has synced. */
export async function openChat(page) {
  await page.getByRole('heading', {name: 'Recent'}).waitFor();
  await pressButton(page, 'Ask your history');
}

export async function askQuestion(page, question) {
  await page.getByLabel('Ask about your shows').fill(question);
  await pressButton(page, 'Send');
}
