// PLACEHOLDER
import type {InspectOptions} from './InspectOptions';

export async function inspectPlaces(
  _filePath: string,
  _options: InspectOptions,
): Promise<void> {}
