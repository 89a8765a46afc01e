import type {Extraction} from '@stublight/domain/assistant/extractionSchemas';

export function describeDraft(values: Extraction['values']): object {
  return {
    artists: values.lineup?.map(({artist}) => artist.name) ?? [],
    venue: values.venue?.name || null,
    city: values.venue?.city || null,
    date: values.date ?? null,
  };
}
