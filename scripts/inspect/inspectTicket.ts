import {readFile} from 'node:fs/promises';
import type {UncertainField} from '@stublight/domain/assistant/extractionSchemas';
import {createHeadlessAssistant} from '../../dev/createHeadlessAssistant';
import {openDevPool} from '../../dev/postgres';
import {describeDraft} from './describeDraft';
import type {InspectOptions} from './InspectOptions';

const PRINTED_KEYS_BY_FIELD: Partial<Record<UncertainField, string>> = {
  lineup: 'artists',
  venue: 'venue',
  date: 'date',
};

export async function inspectTicket(
  filePath: string,
  {today}: InspectOptions,
): Promise<void> {
  const bytes = await readFile(filePath);
  const pool = await openDevPool();
  try {
    const assistant = createHeadlessAssistant(pool, today);
    const {values, uncertainFields} = await assistant.extractFromFile(bytes);
    const highlighted = uncertainFields.flatMap(
      field => PRINTED_KEYS_BY_FIELD[field] ?? [],
    );
    console.log(JSON.stringify({...describeDraft(values), highlighted}));
  } finally {
    await pool.end();
  }
}
