import {
  BOOKING_TEXT,
  buildEmail,
  buildPass,
  buildTicketPdf,
} from '../builders/buildBookings';
import {buildTicketImage} from '../builders/buildTicketImage';
import {getButton, getVisibleText, pressButton} from './support/actions';
import {
  denyCamera,
  exhaustExtractionQuota,
  pickBookingFile,
  pickScanImage,
} from './support/assistantActions';
import {expect, test} from './support/fixtures';

async function selectSavedTickets(pool, user) {
  const {rows} = await pool.query(
    `select local_date::text as date, mime from concerts
     join attachments on attachments.concert_id = concerts.id
     where concerts.user_id = $1 and kind = 'ticket' order by mime`,
    [user.id],
  );
  return rows;
}

test.describe('Scan', () => {
  test.beforeEach(async ({page, openApp}) => {
    await openApp();
    await pressButton(page, /^Scan/);
  });

  test('saves a photographed ticket as a concert with its attachment', async ({
    page,
    pool,
    user,
  }) => {
    await pickScanImage(page, await buildTicketImage(), 'Take a photo');
    await pressButton(page, 'Save');

    await expect
      .poll(() => selectSavedTickets(pool, user))
      .toEqual([{date: '2022-02-18', mime: 'image/jpeg'}]);
  });

  test('returns to the batch after its draft is saved', async ({page}) => {
    await pickScanImage(page, [
      await buildTicketImage(),
      Buffer.from('damaged'),
    ]);
    await page.getByText('2 tickets').waitFor();

    await getButton(page, 'Add this show').first().click();
    await pressButton(page, 'Save');

    await expect(getVisibleText(page, '1 attached').first()).toBeVisible();
  });

  test('offers the gallery when the camera is denied', async ({page}) => {
    await denyCamera(page);
    await pressButton(page, 'Take a photo');

    await expect(page.getByText('Camera access is off.')).toBeVisible();
    await expect(getButton(page, 'Choose from gallery')).toBeEnabled();
  });

  test('keeps the image when another device has used the quota', async ({
    page,
    pool,
    user,
  }) => {
    await page.getByText('3 of 3 free').waitFor();
    await exhaustExtractionQuota(pool, user.id);

    await pickScanImage(page, await buildTicketImage());
    await pressButton(page, 'Add it yourself');

    await expect(page.getByText('Your ticket will be attached')).toBeVisible();
  });

  test('keeps the image when the scan fails', async ({page}) => {
    await page.route('**/assistant/scans*', route => route.abort());

    await pickScanImage(page, await buildTicketImage());

    await expect(getVisibleText(page, "Couldn't read that")).toBeVisible();
    await expect(page.getByText('Your ticket will be attached')).toBeVisible();
  });
});

test.describe('Bookings', () => {
  test.beforeEach(async ({page, openApp}) => {
    await openApp();
    await pressButton(page, 'Add a show');
  });

  test('saves an email as a concert with the tickets inside it', async ({
    page,
    pool,
    user,
  }) => {
    const attachments = {
      'seat.pdf': buildTicketPdf(),
      'seat.pkpass': buildPass(),
    };

    await pickBookingFile(page, 'order.eml', buildEmail({attachments}));
    await pressButton(page, 'Save');

    await expect
      .poll(() => selectSavedTickets(pool, user))
      .toEqual([
        {date: '2024-06-14', mime: 'application/pdf'},
        {date: '2024-06-14', mime: 'image/png'},
      ]);
  });

  test('opens a draft of a pasted email', async ({page}) => {
    await pressButton(page, 'Paste');
    await page.getByLabel('Booking email').fill(BOOKING_TEXT);
    await pressButton(page, 'Fill in the details');

    await expect(getButton(page, 'Save')).toBeVisible();
    await expect(getVisibleText(page, 'Glass Harbour')).toBeVisible();
  });
});
