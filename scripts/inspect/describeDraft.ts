import type {
  Extraction,
  UncertainField,
} from '@stublight/domain/assistant/extractionSchemas';

const PRINTED_KEYS_BY_FIELD: Partial<Record<UncertainField, string[]>> = {
  lineup: ['artists'],
  venue: ['venue', 'city', 'country'],
};

/** `highlighted` lists the printed keys whose form field is highlighted. */
export function describeDraft(
  {values, uncertainFields}: Extraction,
  otherValues: object = {},
): object {
  const printedValues = {
    artists: values.lineup?.map(({artist}) => artist.name) ?? [],
    venue: values.venue?.name || null,
    city: values.venue?.city || null,
    date: values.date ?? null,
    ...otherValues,
  };
  const highlighted = uncertainFields
    .flatMap(field => PRINTED_KEYS_BY_FIELD[field] ?? field)
    .filter(key => key in printedValues);
  return {...printedValues, highlighted};
}
