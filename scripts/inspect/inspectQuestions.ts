import {readFile} from 'node:fs/promises';
import {MAX_QUESTION_LENGTH} from '@stublight/domain/assistant/historyQuery';
import {createHeadlessAssistant} from '../../dev/createHeadlessAssistant';
import {createMemoryDatabase} from '../../dev/database/createMemoryDatabase';
import {importCsv} from '../../dev/import/importCsv';
import type {InspectOptions} from './InspectOptions';
import {printLineResults} from './printLineResults';

export async function inspectQuestions(
  filePath: string,
  {today, diary}: InspectOptions,
): Promise<void> {
  if (diary === undefined)
    throw new Error('The kind "question" needs --diary CSV');
  const database = await createMemoryDatabase();
  await importCsv(
    database,
    await readFile(diary),
    Date.parse(`${today}T12:00`),
  );
  await printLineResults(filePath, MAX_QUESTION_LENGTH, (line, pool) =>
    createHeadlessAssistant(pool, today).answerQuestion(database, line),
  );
}
