import {strToU8, zipSync} from 'fflate';

/** Each page is a list of `[text, fontSize, left, top]`. `trailer` adds entries to the PDF's trailer. */
export function buildTextPdf(pages, trailer = '') {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>',
    ...pages.flatMap((runs, index) => {
      const content = runs
        .map(
          ([text, size, left, top]) =>
            `BT /F1 ${size} Tf ${left} ${842 - top} Td (${text}) Tj ET`,
        )
        .join('\n');
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F1 3 0 R>>>>/Contents ${5 + 2 * index} 0 R>>`,
        formatStream('', content),
      ];
    }),
  ];
  return formatPdf(objects, trailer);
}

/** A PDF whose only content is one JPEG, as a scanner makes it. */
export function buildImagePdf(jpeg, {width, height}) {
  return formatPdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Count 1/Kids[3 0 R]>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Resources<</XObject<</Scan 4 0 R>>>>/Contents 5 0 R>>`,
    formatStream(
      `/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
      jpeg.toString('latin1'),
    ),
    formatStream('', `${width} 0 0 ${height} 0 0 cm /Scan Do`),
  ]);
}

function formatStream(entries, content) {
  return `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;
}

function formatPdf(objects, trailer = '') {
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}${table}trailer\n<</Size ${objects.length + 1}/Root 1 0 R${trailer}>>\nstartxref\n${body.length}\n%%EOF`,
    'latin1',
  );
}

export function buildTicketPdf() {
  return buildTextPdf([
    [
      ['Gigbox', 20, 40, 50],
      ['Order date: 3 January 2024', 9, 380, 50],
      ['Glass Harbour', 26, 40, 110],
      ['Brudenell Social Club, Leeds', 13, 40, 138],
      ['Friday 14 June 2024', 13, 40, 158],
      ['Doors 19:00, show 20:15', 13, 40, 178],
      ['Row', 9, 40, 210],
      ['Seat', 9, 120, 210],
      ['Price', 9, 200, 210],
      ['Name', 9, 300, 210],
      ['K', 13, 40, 226],
      ['12', 13, 120, 226],
      ['£28.50', 13, 200, 226],
      ['Robin Example', 13, 300, 226],
    ],
  ]);
}

/** No password opens it, the empty one included. */
export function buildEncryptedPdf() {
  const hash = `<${'ab'.repeat(32)}>`;
  return buildTextPdf(
    [[]],
    `/ID[<01><01>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${hash}/U${hash}>>`,
  );
}

export const BOOKING_TEXT = `Hi Robin,

Thanks for your order, placed on 3 January 2024.

Glass Harbour
plus Tin Foil
Brudenell Social Club, Leeds
Friday 14 June 2024
Doors: 7pm

1 x Standing £28.50
Booking fee £3.10
Total £31.60`;

/** `attachments` maps a file name to its bytes. */
export function buildEmail({
  subject = 'Your order 4471',
  body = BOOKING_TEXT,
  bodyType = 'text/plain',
  attachments = {},
} = {}) {
  const formatPart = (headers, content) =>
    `--part\r\n${headers}\r\nContent-Transfer-Encoding: base64\r\n\r\n${Buffer.from(content).toString('base64')}`;
  return Buffer.from(
    [
      'From: Gigbox <orders@example.com>',
      'To: Robin Example <robin@example.com>',
      'Date: Wed, 3 Jan 2024 10:02:00 +0000',
      `Subject: ${subject}`,
      'Content-Type: multipart/mixed; boundary=part',
      '',
      formatPart(`Content-Type: ${bodyType}; charset=utf-8`, body),
      ...Object.entries(attachments).map(([fileName, bytes]) =>
        formatPart(
          `Content-Type: application/octet-stream\r\nContent-Disposition: attachment; filename="${fileName}"`,
          bytes,
        ),
      ),
      '--part--',
    ].join('\r\n'),
  );
}

/** `overrides` replaces top-level keys of pass.json, and `entries` adds files. */
export function buildPass(overrides = {}, entries = {}) {
  const pass = {
    formatVersion: 1,
    organizationName: 'Gigbox',
    relevantDate: '2024-06-14T20:15+01:00',
    barcodes: [
      {
        format: 'PKBarcodeFormatQR',
        message: 'GB-4471-0012',
        altText: 'GB-4471-0012',
      },
    ],
    eventTicket: {
      primaryFields: [{key: 'title', label: 'EVENT', value: 'Glass Harbour'}],
      secondaryFields: [
        {key: 'loc', label: 'VENUE', value: 'Brudenell Social Club, Leeds'},
      ],
      auxiliaryFields: [
        {key: 'a', label: 'ROW', value: 'K'},
        {key: 'b', label: 'SEAT', value: 12},
        {
          key: 'c',
          label: 'DOORS',
          value: '2024-06-14T19:00+01:00',
          timeStyle: 'PKDateStyleShort',
        },
      ],
      backFields: [
        {key: 'd', label: 'Price', value: 28.5, currencyCode: 'GBP'},
      ],
    },
    ...overrides,
  };
  return Buffer.from(
    zipSync({'pass.json': strToU8(JSON.stringify(pass)), ...entries}),
  );
}

/** Each event is a list of property lines. */
export function buildCalendar(...events) {
  return Buffer.from(
    [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      ...events.flatMap(lines => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
      'END:VCALENDAR',
    ].join('\r\n'),
  );
}
