import {MAX_QUESTION_LENGTH} from '@stublight/domain/assistant/historyQuery';
import {createHeadlessAssistant} from '../../dev/createHeadlessAssistant';
import {importDiary} from './importDiary';
import type {InspectOptions} from './InspectOptions';
import {printLineResults} from './printLineResults';

export async function inspectQuestions(
  filePath: string,
  options: InspectOptions,
): Promise<void> {
  const database = await importDiary(options);
  await printLineResults(filePath, MAX_QUESTION_LENGTH, (line, pool) =>
    createHeadlessAssistant(pool, options.today, options).answerQuestion(
      database,
      line,
    ),
  );
}
