// PLACEHOLDER
import type {InspectOptions} from './InspectOptions';

export async function inspectCsv(
  _filePath: string,
  _options: InspectOptions,
): Promise<void> {}
