import {range} from 'es-toolkit';
import {zipSync} from 'fflate';
import sharp from 'sharp';
import {MAX_SCAN_BYTES} from '@stublight/domain/assistant/extractionSchemas';
import {
  BOOKING_TEXT,
  buildCalendar,
  buildEmail,
  buildEncryptedPdf,
  buildImagePdf,
  buildPass,
  buildTextPdf,
  buildTicketPdf,
} from '../../../../test/builders/buildBookings';
import {buildTicketImage} from '../../../../test/builders/buildTicketImage';
import {createTestUser, setUpTestApi} from '../../../../test/server/testApi';

const TODAY = '2025-06-11';
const api = setUpTestApi();

const BOOKED_CONCERT = {
  venue: {name: 'Brudenell Social Club', city: 'Leeds'},
  date: '2024-06-14',
  doorsTime: '19:00',
  priceMinorUnits: 2850,
  currency: 'GBP',
};
const SEATED_CONCERT = {
  ...BOOKED_CONCERT,
  lineup: [{artist: {name: 'Glass Harbour'}}],
  startTime: '20:15',
  seat: 'Row K, Seat 12',
};
const EMAILED_CONCERT = {
  ...BOOKED_CONCERT,
  lineup: [{artist: {name: 'Glass Harbour'}}, {artist: {name: 'Tin Foil'}}],
};

async function scanFile(bytes, user) {
  const response = await (user ?? (await createTestUser(api))).sendRequest(
    'POST',
    `/assistant/scans?today=${TODAY}&timezone=Europe/Berlin`,
    bytes,
    {'content-type': 'application/octet-stream'},
  );
  return response.json();
}

async function sendBookingText(text) {
  const user = await createTestUser(api);
  return (
    await user.sendRequest('POST', '/assistant/bookings', {text, today: TODAY})
  ).json();
}

async function getRemainingCount(user) {
  return (await user.sendRequest('GET', '/assistant/quota')).json()
    .remainingCount;
}

function buildBlankPng(width, height = width) {
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .png()
    .toBuffer();
}

describe('images', () => {
  test.each([
    ['upright', image => image],
    ['on its side', image => image.rotate(90)],
    ['upside down', image => image.rotate(180)],
    ['turned by 230°', image => image.rotate(230)],
    ['with its light and dark swapped', image => image.negate()],
  ])('reads a ticket %s', async (_description, transformImage) => {
    const image = await transformImage(
      sharp(await buildTicketImage()),
    ).toBuffer();

    expect((await scanFile(image)).values).toMatchObject({
      lineup: [{artist: {name: 'Wolf Alice'}, role: 'headliner'}],
      venue: {name: 'O2 Academy Leeds', city: 'Leeds'},
      date: '2022-02-18',
    });
  });
});

test('stops a scan and returns its extraction when the client disconnects', async () => {
  const user = await createTestUser(api);
  const controller = new AbortController();
  const request = fetch(`${api.url}/assistant/scans?today=${TODAY}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/octet-stream',
    },
    body: await buildTicketImage(),
    signal: controller.signal,
  });
  await expect.poll(() => getRemainingCount(user), {timeout: 30_000}).toBe(2);

  controller.abort();

  await expect(request).rejects.toThrow();
  await expect.poll(() => getRemainingCount(user), {timeout: 30_000}).toBe(3);
});

describe('PDFs', () => {
  test('reads the text of a ticket', async () => {
    expect((await scanFile(buildTicketPdf())).values).toMatchObject(
      SEATED_CONCERT,
    );
  });

  test('reads the image of a ticket without text', async () => {
    const jpeg = await buildTicketImage();

    const {values} = await scanFile(
      buildImagePdf(jpeg, await sharp(jpeg).metadata()),
    );

    expect(values.date).toBe('2022-02-18');
  });
});

describe('emails', () => {
  test('reads the concert, and not the seller, the buyer or the order date', async () => {
    expect((await scanFile(buildEmail())).values).toMatchObject(
      EMAILED_CONCERT,
    );
  });

  test('reads the cells of an HTML table', async () => {
    const body = `<table><tr><th>Order date</th><td>3 Jan 2024</td></tr>
      <tr><th>Event</th><td><b>Salt &amp; Iron</b></td></tr>
      <tr><th>Venue</th><td>The Granary</td></tr><tr><th>Date</th><td>14 June</td></tr></table>`;

    const {values} = await scanFile(buildEmail({body, bodyType: 'text/html'}));

    expect(values).toMatchObject({
      lineup: [{artist: {name: 'Salt & Iron'}}],
      venue: {name: 'The Granary'},
      date: '2024-06-14',
    });
  });

  test('reads the attached ticket when the message names no concert', async () => {
    const email = buildEmail({
      body: 'Enjoy!',
      attachments: {'seat.pdf': buildTicketPdf()},
    });

    expect((await scanFile(email)).values).toMatchObject(SEATED_CONCERT);
  });

  test('returns each attached ticket, a locked one included', async () => {
    const pdf = buildEncryptedPdf();
    const attachments = {
      'locked.pdf': pdf,
      'seat.pkpass': buildPass(),
      'notes.txt': 'Hello',
    };

    expect((await scanFile(buildEmail({attachments}))).attachments).toEqual([
      {fileName: 'locked.pdf', base64: pdf.toString('base64')},
      {fileName: 'Wallet pass.png', base64: expect.any(String)},
    ]);
  });

  test('reads pasted text', async () => {
    expect((await sendBookingText(BOOKING_TEXT)).values).toMatchObject(
      EMAILED_CONCERT,
    );
  });

  test('refuses 20,001 pasted characters', async () => {
    expect((await sendBookingText('a'.repeat(20_001))).code).toBe(
      'invalid_request',
    );
  });
});

describe('passes', () => {
  test('reads the fields of an event ticket', async () => {
    expect((await scanFile(buildPass())).values).toMatchObject(SEATED_CONCERT);
  });

  test('translates a value through pass.strings in UTF-16', async () => {
    const pass = buildPass(
      {eventTicket: {primaryFields: [{key: 'a', value: 'title_key'}]}},
      {
        'en.lproj/pass.strings': Buffer.from(
          '\ufeff"title_key" = "Tin Foil";',
          'utf16le',
        ),
      },
    );

    expect((await scanFile(pass)).values.lineup[0].artist.name).toBe(
      'Tin Foil',
    );
  });

  test.each(['QR', 'PDF417', 'Aztec', 'Code128'])(
    'returns an opaque image of a pass with a %s barcode',
    async name => {
      const barcodes = [{format: `PKBarcodeFormat${name}`, message: 'GB-4471'}];

      const {attachments} = await scanFile(buildPass({barcodes}));

      expect(
        await sharp(Buffer.from(attachments[0].base64, 'base64')).metadata(),
      ).toMatchObject({
        format: 'png',
        width: 1080,
        hasAlpha: false,
      });
    },
  );
});

describe('calendar files', () => {
  test("converts a UTC start to the venue's date and time", async () => {
    const calendar = buildCalendar([
      'SUMMARY:Glass Harbour',
      'LOCATION:The Showbox\\, Seattle\\, WA',
      'DTSTART:20240615T030000Z',
    ]);

    expect(await scanFile(calendar)).toMatchObject({
      values: {date: '2024-06-14', startTime: '20:00'},
      uncertainFields: [],
    });
  });

  test("highlights a UTC start that only the device's timezone can convert", async () => {
    const calendar = buildCalendar([
      'SUMMARY:Glass Harbour',
      'DTSTART:20240614T180000Z',
    ]);

    expect(await scanFile(calendar)).toMatchObject({
      values: {startTime: '20:00'},
      uncertainFields: ['date', 'startTime'],
    });
  });

  test('keeps a start that names its timezone', async () => {
    const calendar = buildCalendar([
      'SUMMARY:Glass Harbour',
      'DTSTART;TZID=Asia/Tokyo:20240614T183000',
    ]);

    expect((await scanFile(calendar)).values).toMatchObject({
      date: '2024-06-14',
      startTime: '18:30',
    });
  });

  test('highlights the first of several events', async () => {
    const calendar = buildCalendar(
      ['SUMMARY:Glass Harbour', 'DTSTART;VALUE=DATE:20240614'],
      ['SUMMARY:Tin Foil', 'DTSTART;VALUE=DATE:20240701'],
    );

    expect((await scanFile(calendar)).uncertainFields).toEqual([
      'lineup',
      'date',
    ]);
  });
});

test.each([
  ['a blank image', () => buildBlankPng(600), 'nothing_found'],
  [
    'an image of one row of pixels',
    () => buildBlankPng(2000, 1),
    'nothing_found',
  ],
  [
    'a boarding pass',
    () => buildPass({eventTicket: undefined, boardingPass: {}}),
    'nothing_found',
  ],
  ['an empty body', () => Buffer.alloc(0), 'undecodable_image'],
  [
    'an SVG',
    () => Buffer.from('<svg width="9" height="9"/>'),
    'undecodable_image',
  ],
  [
    'a truncated JPEG',
    async () => (await buildTicketImage()).subarray(0, 300),
    'undecodable_image',
  ],
  ['64 megapixels', () => buildBlankPng(8000), 'undecodable_image'],
  [
    'an oversized body',
    () => Buffer.alloc(MAX_SCAN_BYTES + 1),
    'body_too_large',
  ],
  ['an encrypted PDF', buildEncryptedPdf, 'encrypted_file'],
  [
    'an encrypted email',
    () => Buffer.from('Content-Type: application/pkcs7-mime\r\n\r\nMIAG'),
    'encrypted_file',
  ],
  [
    'a PDF of 21 pages',
    () => buildTextPdf(range(21).map(() => [])),
    'too_many_pages',
  ],
  ['a truncated PDF', () => buildTicketPdf().subarray(0, 40), 'damaged_file'],
  ['a truncated pass', () => buildPass().subarray(0, 80), 'damaged_file'],
  [
    'a pass that inflates to 20 MB',
    () => Buffer.from(zipSync({'pass.json': Buffer.alloc(2e7)})),
    'damaged_file',
  ],
  [
    'a truncated calendar',
    () => buildCalendar(['SUMMARY:Blur']).subarray(0, 50),
    'damaged_file',
  ],
])(
  'refuses %s without using an extraction',
  async (_description, buildBytes, expectedCode) => {
    const user = await createTestUser(api);

    const {code} = await scanFile(await buildBytes(), user);

    expect(code).toBe(expectedCode);
    expect(await getRemainingCount(user)).toBe(3);
  },
);
