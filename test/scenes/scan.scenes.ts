import sharp from 'sharp';
import {renderPrintedImage} from '../../dev/renderPrintedImage';
import {
  BOOKING_TEXT,
  buildEncryptedPdf,
  buildPass,
} from '../builders/buildBookings';
import {getButton, pressButton} from '../e2e/support/actions';
import {
  denyCamera,
  dropFile,
  pickBookingFile,
  pickScanImage,
} from '../e2e/support/assistantActions';

const TRANSPARENT_TICKET = `<svg width="800" height="500" font-family="sans-serif" font-size="44" text-anchor="middle">
  <text x="400" y="190" font-size="80">GLASS HARBOUR</text>
  <text x="400" y="270">Roundhouse, London</text>
  <text x="400" y="340">Friday 14 June 2024</text></svg>`;

const STUBS = [
  ['Wolf Alice', 'O2 Academy Leeds', '2022-02-18'],
  ['Mogwai', 'Barrowland Ballroom', '2022-12-22'],
  ['Godspeed You! Black Emperor', 'Troxy', '2024-09-29'],
  ['Glass Harbour', 'The Granary', '2019-06-14'],
  ['Big Thief', 'Roundhouse', undefined],
];

async function openScan({page, openApp}) {
  await openApp();
  await pressButton(page, 'Add a show');
  await page.getByRole('dialog').getByRole('button', {name: /^Scan/}).click();
  await getButton(page, 'Take a photo').waitFor();
}

async function openAddSheet({page, openApp}) {
  await openApp();
  await pressButton(page, 'Add a show');
}

/** Scans `stubCount` stubs, of which the server answers `readCount`. The replies are canned, since recognition is slow. */
async function scanStubs(fixtures, stubCount, readCount = stubCount) {
  const {page, user} = fixtures;
  await user.addConcerts(
    ...STUBS.filter(([name]) => name !== 'Glass Harbour').map(
      ([name, venueName, date = '2020-02-27']) => ({
        artists: [name],
        venue: {name: venueName},
        date,
      }),
    ),
  );
  const replies = STUBS.slice(0, readCount).map(([name, venueName, date]) => ({
    values: {
      lineup: [{artist: {name}, role: 'headliner', wasSeen: true}],
      venue: {name: venueName},
      date,
    },
    uncertainFields: [],
  }));
  await page.route('**/assistant/scans*', async route => {
    if (replies.length > 0) await route.fulfill({json: replies.shift()});
  });
  await openScan(fixtures);
  const images = STUBS.slice(0, stubCount).map(
    ([name, venueName, date = 'Doors 7pm']) =>
      renderPrintedImage(
        `1 ADMIT ONE\\6 ${name.toUpperCase()}\\3 ${venueName}\\2 ${date}`,
      ),
  );
  await pickScanImage(page, await Promise.all(images));
}

export const scenes = [
  {name: 'scan', isMain: true, open: openScan},
  {
    name: 'camera-denied',
    async open(fixtures) {
      await openScan(fixtures);
      await denyCamera(fixtures.page);
      await pressButton(fixtures.page, 'Take a photo');
    },
  },
  {
    name: 'reading',
    async open(fixtures) {
      await scanStubs(fixtures, 1, 0);
      await fixtures.page.getByText('Reading your ticket').first().waitFor();
    },
  },
  {
    name: 'matched',
    async open(fixtures) {
      await scanStubs(fixtures, 1);
      await getButton(fixtures.page, 'Attach to that show').waitFor();
    },
  },
  {
    name: 'refused',
    async open(fixtures) {
      await openAddSheet(fixtures);
      await pickBookingFile(
        fixtures.page,
        'Tickets 4471.pdf',
        buildEncryptedPdf(),
      );
      await getButton(fixtures.page, 'Attach to a show').waitFor();
    },
  },
  {
    name: 'booking-offline',
    async open(fixtures) {
      await openAddSheet(fixtures);
      await fixtures.page.evaluate(() =>
        Promise.all([...document.fonts].map(font => font.load())),
      );
      await fixtures.context.setOffline(true);
      await pickBookingFile(fixtures.page, 'Tickets 4471.pkpass', buildPass());
      await getButton(fixtures.page, 'Add it yourself').waitFor();
    },
  },
  {
    name: 'transparent-ticket',
    async open({page, openApp}) {
      await openApp();
      await getButton(page, 'Add a show').waitFor();
      await dropFile(
        page,
        'ticket.png',
        await sharp(Buffer.from(TRANSPARENT_TICKET)).png().toBuffer(),
      );
      await pressButton(page, 'Save');
      await getButton(page, /ticket\.png/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'paste',
    isMain: true,
    async open(fixtures) {
      await openAddSheet(fixtures);
      await pressButton(fixtures.page, 'Paste');
      await fixtures.page.getByLabel('Booking email').fill(BOOKING_TEXT);
    },
  },
  {
    name: 'batch',
    isMain: true,
    async open(fixtures) {
      await scanStubs(fixtures, 5);
      await fixtures.page.getByText('5 tickets').waitFor();
    },
  },
  {
    name: 'batch-reading',
    async open(fixtures) {
      await scanStubs(fixtures, 5, 3);
      await fixtures.page.getByText('Reading 4 of 5').waitFor();
    },
  },
  {
    name: 'batch-picker',
    async open(fixtures) {
      await scanStubs(fixtures, 4);
      await pressButton(fixtures.page, 'Choose a show');
      await fixtures.page.getByRole('dialog').getByText('Mogwai').waitFor();
    },
  },
  {
    name: 'batch-attached',
    async open(fixtures) {
      await scanStubs(fixtures, 4);
      await pressButton(fixtures.page, 'Leave out');
      await pressButton(fixtures.page, 'Attach 3 tickets');
      await getButton(fixtures.page, 'Done').waitFor();
    },
  },
];
