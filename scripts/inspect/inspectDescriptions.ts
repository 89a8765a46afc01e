import {MAX_DESCRIPTION_LENGTH} from '@stublight/domain/limits';
import {createHeadlessAssistant} from '../../dev/createHeadlessAssistant';
import {describeDraft} from './describeDraft';
import type {InspectOptions} from './InspectOptions';
import {printLineResults} from './printLineResults';

export function inspectDescriptions(
  filePath: string,
  {today, ...device}: InspectOptions,
): Promise<void> {
  return printLineResults(
    filePath,
    MAX_DESCRIPTION_LENGTH,
    async (line, pool) => {
      const extraction = await createHeadlessAssistant(
        pool,
        today,
        device,
      ).extractFromText(line);
      const {values} = extraction;
      return describeDraft(extraction, {
        country: values.venue?.country || null,
        status: values.status ?? null,
        tourName: values.tourName ?? null,
        startTime: values.startTime ?? null,
        notes: values.notes ?? null,
      });
    },
  );
}
