import {MAX_DESCRIPTION_LENGTH} from '@stublight/domain/limits';
import {createHeadlessAssistant} from '../../dev/createHeadlessAssistant';
import {describeDraft} from './describeDraft';
import type {InspectOptions} from './InspectOptions';
import {printLineResults} from './printLineResults';

export function inspectDescriptions(
  filePath: string,
  {today}: InspectOptions,
): Promise<void> {
  return printLineResults(
    filePath,
    MAX_DESCRIPTION_LENGTH,
    async (line, pool) => {
      const {values} = await createHeadlessAssistant(
        pool,
        today,
      ).extractFromText(line);
      return describeDraft(values);
    },
  );
}
