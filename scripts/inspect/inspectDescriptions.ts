// PLACEHOLDER
import type {InspectOptions} from './InspectOptions';

export async function inspectDescriptions(
  _filePath: string,
  _options: InspectOptions,
): Promise<void> {}
