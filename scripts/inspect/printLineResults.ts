import {readFile} from 'node:fs/promises';
import type {Pool} from 'pg';
import {decodeCsv} from '@stublight/domain/csvImport/table/decodeCsv';
import {openDevPool} from '../../dev/postgres';

/** Prints one line of JSON for each line of the file. */
export async function printLineResults(
  filePath: string,
  maxLineLength: number,
  inspectLine: (line: string, pool: Pool) => Promise<unknown>,
): Promise<void> {
  const text = decodeCsv(await readFile(filePath));
  const lines = (text.match(/.*(\r\n|\r|\n)|.+/g) ?? []).map(line =>
    line.trim(),
  );
  const longLineIndex = lines.findIndex(line => line.length > maxLineLength);
  if (longLineIndex !== -1)
    throw new Error(
      `Line ${longLineIndex + 1} of ${filePath} exceeds ${maxLineLength} characters`,
    );

  const pool = await openDevPool();
  try {
    for (const line of lines)
      console.log(JSON.stringify(await inspectLine(line, pool)));
  } finally {
    await pool.end();
  }
}
