import {zipSync} from 'fflate';
import {buildWorkbook} from '../../../../test/builders/buildWorkbook';
import {buildCsvLines} from '../../../../test/builders/planCsv';
import {suggestSheet} from '../mapping/suggestSheet';
import {decodeCsv} from '../table/decodeCsv';
import {readLogFile} from './readLogFile';

const latin1 = text => Buffer.from(text, 'latin1');
const buildZip = (entryName, byteCount = 1) =>
  zipSync({[entryName]: new Uint8Array(byteCount)}, {level: 1});

test.each([
  ['pdf', latin1('%PDF-1.7')],
  ['xls', latin1('\xd0\xcf\x11\xe0\xa1\xb1')],
  ['rtf', latin1('{\\rtf1\\ansi')],
  ['html', latin1('<!DOCTYPE html><html>')],
  ['ics', latin1('BEGIN:VCALENDAR\r\n')],
  ['ods', buildZip('content.xml')],
  ['numbers', buildZip('Index/Document.iwa')],
  ['docx', buildZip('word/document.xml')],
  ['stublightArchive', buildZip('diary.json')],
  ['zip', buildZip('gigs.csv')],
])('names the unsupported format %s', async (format, bytes) => {
  await expect(readLogFile(bytes)).rejects.toMatchObject({details: {format}});
});

test.each(['a', 'a,', '"a",'])(
  'refuses a 3 MB line of %s before it parses',
  async cell => {
    await expect(readLogFile(Buffer.alloc(3_000_000, cell))).rejects.toThrow(
      'Line 1 exceeds MAX_LINE_LENGTH',
    );
  },
);

test('refuses a workbook that unpacks to over 20 MB', async () => {
  const bytes = buildZip('xl/workbook.xml', 20 * 1024 * 1024 + 1);

  await expect(readLogFile(bytes)).rejects.toMatchObject({
    code: 'workbook_too_large',
  });
});

test.each([
  [new Date('2019-03-14T00:00Z'), '2019-03-14'],
  [new Date('2019-03-14T19:40Z'), '2019-03-14 19:40'],
  [new Date('1899-12-30T19:40Z'), '19:40'],
  [0.1 + 0.2, '0.3'],
])('reads the workbook cell %s as %s', async (value, expected) => {
  const [sheet] = await readLogFile(buildWorkbook({Gigs: [[value]]}));

  expect(sheet.rows[0].cells).toEqual([expected]);
});

test('suggests the first sheet that has concerts', async () => {
  const sheets = await readLogFile(
    buildWorkbook({
      Totals: [
        ['Artist', 'Count'],
        ['Low', 2],
        ['Beak', 1],
      ],
      Gigs: [
        ['Date', 'Artist', 'Venue'],
        ['2019-03-14', 'Low', 'Koko'],
      ],
    }),
  );

  expect(suggestSheet(sheets).name).toBe('Gigs');
});

test.each([
  ['da-DK', 'S\xf8ren;\xc5rhus', 'Søren;Århus'],
  ['pl-PL', '\xa3\xf3d\x9f;Gda\xf1sk', 'Łódź;Gdańsk'],
  ['ru-RU', '\xca\xe8\xed\xee', 'Кино'],
  ['th-TH', '\xe4\xb7\xc2', 'ไทย'],
  ['ja-JP', 'Low,\x93\x8c\x8b\x9e', 'Low,東京'],
  ['ko-KR', 'Low,\xbc\xad\xbf\xef', 'Low,서울'],
  ['zh-Hant-TW', 'Low,\xa5\x78\xa5\x5f', 'Low,台北'],
  ['zh-Hans-CN', 'Low,\xb1\xb1\xbe\xa9', 'Low,北京'],
])('decodes the code page of %s', (locale, text, expected) => {
  expect(decodeCsv(latin1(text), locale)).toBe(expected);
});

test.each(['en-GB', 'ru-RU', 'ja-JP'])('decodes UTF-8 in %s', locale => {
  expect(decodeCsv(Buffer.from('Björk'), locale)).toBe('Björk');
});

test.each(['latin1', 'utf8'])(
  'decodes %s whose first accent follows 300 kB',
  encoding => {
    const text = `${buildCsvLines(10_000).join('\n')}\nBjörk`;

    expect(decodeCsv(Buffer.from(text, encoding)).slice(-5)).toBe('Björk');
  },
);
