import countries from 'i18n-iso-countries';
import Papa from 'papaparse';
import {z} from 'zod';
import {MAX_NAME_LENGTH, MAX_SHORT_NOTE_LENGTH} from '@stublight/domain/limits';
import {coordinatesSchema} from '@stublight/domain/places/coordinates';
import {createTextSchema} from '@stublight/domain/text/storableText';

const REQUIRED_COLUMNS = ['name', 'country_code', 'lat', 'lng'];
const FIRST_DATA_ROW_NUMBER = 2;

const degreesSchema = z
  .string()
  .min(1, 'Must not be empty')
  .transform(text => Number(text.replace(',', '.')));

const rowSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Must not be empty'),
    alt_names: createTextSchema(MAX_SHORT_NOTE_LENGTH).default(''),
    city: createTextSchema(MAX_NAME_LENGTH).default(''),
    country_code: z
      .string()
      .toUpperCase()
      .refine(
        code => code in countries.getAlpha2Codes(),
        'Must be an ISO 3166-1 alpha-2 code',
      ),
    lat: degreesSchema.pipe(coordinatesSchema.shape.lat),
    lng: degreesSchema.pipe(coordinatesSchema.shape.lng),
  })
  .refine(({lat, lng}) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    error: 'Must not be 0 together with lng',
  });

export type VenueFileRow = z.infer<typeof rowSchema>;

export interface VenueFile {
  rows: VenueFileRow[];
  /** One message for each skipped row. */
  rowErrors: string[];
}

/** Parses an operator's CSV file. Throws if it lacks a required column or has a broken quote. */
export function parseVenueFile(text: string): VenueFile {
  const {data, meta, errors} = Papa.parse<Record<string, string>>(
    text.trimEnd(),
    {
      header: true,
      transformHeader: header => header.trim().toLowerCase(),
      transform: cell => cell.trim(),
    },
  );
  const missingColumns = REQUIRED_COLUMNS.filter(
    column => !meta.fields?.includes(column),
  );
  if (missingColumns.length > 0)
    throw new Error(
      `Header row lacks the columns: ${missingColumns.join(', ')}`,
    );
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError)
    throw new Error(`Row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}`);

  const file: VenueFile = {rows: [], rowErrors: []};
  for (const [index, cells] of data.entries()) {
    if (Object.values(cells).every(cell => cell === '')) continue;
    const result = rowSchema.safeParse(cells);
    if (result.success) {
      file.rows.push(result.data);
    } else {
      const problems = result.error.issues.map(
        issue => `${issue.path.join()}: ${issue.message}`,
      );
      file.rowErrors.push(
        `Row ${index + FIRST_DATA_ROW_NUMBER}: ${problems.join('; ')}`,
      );
    }
  }
  return file;
}
