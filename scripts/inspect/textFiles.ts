import {readFile} from 'node:fs/promises';
import {decodeCsv} from '@stublight/domain/csvImport/table/decodeCsv';

export async function readTextFile(filePath: string): Promise<string> {
  return decodeCsv(await readFile(filePath));
}

export async function readLines(
  filePath: string,
  maxLineLength: number,
): Promise<string[]> {
  const text = await readTextFile(filePath);
  const lines = (text.match(/.*(\r\n|\r|\n)|.+/g) ?? []).map(line =>
    line.trim(),
  );
  const longLineIndex = lines.findIndex(line => line.length > maxLineLength);
  if (longLineIndex !== -1)
    throw new Error(
      `Line ${longLineIndex + 1} of ${filePath} exceeds ${maxLineLength} characters`,
    );
  return lines;
}
