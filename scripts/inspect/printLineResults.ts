import type {Pool} from 'pg';
import {openDevPool} from '../../dev/postgres';
import {readLines} from './textFiles';

/** Prints one line of JSON for each line of the file. */
export async function printLineResults(
  filePath: string,
  maxLineLength: number,
  inspectLine: (line: string, pool: Pool) => Promise<unknown>,
): Promise<void> {
  const lines = await readLines(filePath, maxLineLength);
  const pool = await openDevPool();
  try {
    for (const line of lines)
      console.log(JSON.stringify(await inspectLine(line, pool)));
  } finally {
    await pool.end();
  }
}
