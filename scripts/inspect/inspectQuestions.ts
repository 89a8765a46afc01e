// PLACEHOLDER
import type {InspectOptions} from './InspectOptions';

export async function inspectQuestions(
  _filePath: string,
  _options: InspectOptions,
): Promise<void> {}
