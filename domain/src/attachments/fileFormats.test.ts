import {detectFileFormat} from './fileFormats';

function detectMime(header) {
  return detectFileFormat(Buffer.from(header, 'latin1'))?.mime;
}

test.each([
  ['image/jpeg', '\xff\xd8\xff\xe1'],
  ['image/png', '\x89PNG\r\n\x1a\n'],
  ['image/gif', 'GIF89a'],
  ['image/webp', 'RIFF\n\0\0\0WEBPVP8 '],
  ['image/avif', '\0\0\0\x1cftypavif'],
  ['image/heic', '\0\0\0\x18ftypheic'],
  ['application/pdf', '%PDF-1.7'],
])('detects %s', (expectedMime, header) => {
  expect(detectMime(header)).toBe(expectedMime);
});

test('detects a PDF after a byte order mark and blank lines', () => {
  expect(detectMime('\xef\xbb\xbf\r\n\r\n%PDF-1.4')).toBe('application/pdf');
});

test.each([
  ['an empty file', ''],
  ['text that mentions the PDF header', 'It starts with %PDF-1.7'],
  ['SVG, which can hold scripts', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['an MP4 video', '\0\0\0\x18ftypmp42'],
  ['WAV audio', 'RIFF\0\0\0\0WAVE'],
])('detects no format in %s', (_name, header) => {
  expect(detectMime(header)).toBeUndefined();
});
