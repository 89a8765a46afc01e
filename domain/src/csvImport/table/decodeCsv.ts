import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';
import {MAX_IMPORT_BYTES} from '../../limits';

const DEFAULT_CODE_PAGE = 'windows-1252';

/** The code page in which Windows saves text, by BCP 47 tag. */
const CODE_PAGE_PATTERNS = Object.entries({
  'windows-1250': /^(bs|cs|hr|hu|pl|ro|sk|sl|sq|sr-Latn)\b/,
  'windows-1251': /^(be|bg|kk|mk|ru|sr|uk)\b/,
  'windows-1253': /^el\b/,
  'windows-1254': /^(az|tr)\b/,
  'windows-1255': /^he\b/,
  'windows-1256': /^(ar|fa|ur)\b/,
  'windows-1257': /^(et|lt|lv)\b/,
  'windows-1258': /^vi\b/,
  'windows-874': /^th\b/,
  ms932: /^ja\b/,
  'windows-949': /^ko\b/,
  big5: /^zh-(Hant|HK|MO|TW)\b/,
  gb18030: /^zh\b/,
});

const UNICODE_ENCODINGS = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16'];

/** Decodes UTF-8, UTF-16 with a byte order mark, or the legacy code page of `locale`. */
export function decodeCsv(bytes: Uint8Array, locale = 'en'): string {
  const [codePage = DEFAULT_CODE_PAGE] =
    CODE_PAGE_PATTERNS.find(([, pattern]) => pattern.test(locale)) ?? [];
  // jschardet's top-level `detect` cannot look beyond the first 200 kB.
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: [...UNICODE_ENCODINGS, codePage],
    noMatchEncoding: codePage,
    maxBytes: MAX_IMPORT_BYTES,
    compatNames: false,
  });
  // A byte order mark overrides the label.
  return legacyHookDecode(
    bytes,
    UNICODE_ENCODINGS.includes(encoding ?? '') ? 'utf-8' : codePage,
  );
}

/** The first detection unpacks jschardet's models, which takes one to two seconds on Hermes. */
export function loadEncodingDetector(): void {
  decodeCsv(Uint8Array.of(0x42, 0x6a, 0xf6, 0x72, 0x6b));
}
