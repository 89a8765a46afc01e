import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {unzipSync} from 'fflate';
import JSON5 from 'json5';
import {z} from 'zod';

const MAX_ENTRY_BYTES = 1024 * 1024;
const MAX_ENTRY_COUNT = 64;

const fieldsSchema = z
  .array(
    z.object({
      key: z.coerce.string(),
      label: z.string().catch(''),
      value: z.union([z.string(), z.number()]).transform(String).catch(''),
      currencyCode: z.string().optional().catch(undefined),
      dateStyle: z.string().optional().catch(undefined),
      timeStyle: z.string().optional().catch(undefined),
      ignoresTimeZone: z.boolean().optional().catch(undefined),
    }),
  )
  .catch([]);

const layoutSchema = z.object({
  headerFields: fieldsSchema,
  primaryFields: fieldsSchema,
  secondaryFields: fieldsSchema,
  auxiliaryFields: fieldsSchema,
  backFields: fieldsSchema,
});

const barcodeSchema = z.object({
  format: z.string(),
  message: z.coerce.string(),
  messageEncoding: z.string().catch('iso-8859-1'),
  altText: z.string().catch(''),
});

/** The parts of pass.json that are read. Issuers write null and wrong types, which count as absent. */
const passSchema = z.object({
  organizationName: z.string().catch(''),
  logoText: z.string().catch(''),
  relevantDate: z.string().catch(''),
  eventTicket: layoutSchema.optional().catch(undefined),
  generic: layoutSchema.optional().catch(undefined),
  barcode: barcodeSchema.optional().catch(undefined),
  barcodes: z.array(barcodeSchema).catch([]),
  semantics: z
    .object({
      eventName: z.string(),
      performerNames: z.array(z.string()),
      venueName: z.string(),
      eventStartDate: z.string(),
      venueDoorsOpenDate: z.string(),
      seats: z.array(z.record(z.string(), z.coerce.string())),
      totalPrice: z.object({
        amount: z.coerce.string(),
        currencyCode: z.string(),
      }),
    })
    .partial()
    .catch({}),
});

export type Pass = z.infer<typeof passSchema>;
export type PassField = z.infer<typeof fieldsSchema>[number];
export type PassBarcode = z.infer<typeof barcodeSchema>;

/** Parses the `"key" = "value";` lines of a pass.strings file. */
function parseTranslations(text: string): Map<string, string> {
  const entries = text.matchAll(
    /^\s*("(?:[^"\\]|\\.)*")\s*=\s*("(?:[^"\\]|\\.)*")/gm,
  );
  const parseLiteral = (literal = '""'): string =>
    JSON5.parse(literal.replace(/\r?\n/g, '\\n'));
  return new Map(
    [...entries].map(([, key, value]) => [
      parseLiteral(key),
      parseLiteral(value),
    ]),
  );
}

/** Returns the pass.json of a .pkpass archive, translated to English or else to its first language. The signature is not checked. */
export function openPass(bytes: Uint8Array): Pass {
  let entryCount = 0;
  const entries = unzipSync(bytes, {
    filter: ({name, originalSize}) =>
      /(^|\/)pass\.(json|strings)$/.test(name) &&
      originalSize <= MAX_ENTRY_BYTES &&
      (entryCount += 1) <= MAX_ENTRY_COUNT,
  });
  const readEntry = (pattern: RegExp): string | undefined => {
    const entry = Object.entries(entries).find(([name]) => pattern.test(name));
    return entry && legacyHookDecode(entry[1]);
  };
  const translations = parseTranslations(
    readEntry(/(^|\/)en[\w-]*\.lproj\/pass\.strings$/) ??
      readEntry(/\.strings$/) ??
      '',
  );
  // Wallet accepts the trailing commas that many issuers write.
  return passSchema.parse(
    JSON5.parse(readEntry(/\.json$/) ?? '', (key, value) =>
      key === 'key' ? value : (translations.get(value) ?? value),
    ),
  );
}
