import {readFile} from 'node:fs/promises';
import {createHeadlessAssistant} from '../../dev/createHeadlessAssistant';
import {openDevPool} from '../../dev/postgres';
import {describeDraft} from './describeDraft';
import type {InspectOptions} from './InspectOptions';

export async function inspectTicket(
  filePath: string,
  {today}: InspectOptions,
): Promise<void> {
  const bytes = await readFile(filePath);
  const pool = await openDevPool();
  try {
    const assistant = createHeadlessAssistant(pool, today);
    console.log(
      JSON.stringify(describeDraft(await assistant.extractFromFile(bytes))),
    );
  } finally {
    await pool.end();
  }
}
