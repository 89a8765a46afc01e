import {pressButton} from './actions';

export async function submitDescription(page, text) {
  await page.getByLabel('Your show').fill(text);
  await pressButton(page, 'Fill in the details');
}

export async function pickScanImage(
  page,
  buffer,
  buttonName = 'Choose from gallery',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({name: 'ticket.jpg', mimeType: 'image/jpeg', buffer});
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

/** Opens Ask History once a diary with a past concert has synced. */
export async function openChat(page) {
  await page.getByRole('heading', {name: 'Recent'}).waitFor();
  await pressButton(page, 'Ask your history');
}

export async function askQuestion(page, question) {
  await page.getByLabel('Ask about your shows').fill(question);
  await pressButton(page, 'Send');
}
