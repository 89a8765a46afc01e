import {pick} from 'es-toolkit';
import type {UncertainField} from '@stublight/domain/assistant/extractionSchemas';
import type {ConcertFacts} from '../AssistantProvider';

type FactName = keyof ConcertFacts;

/** The facts that each form field is made of. The first says whether the field was read. */
const FACTS_BY_FIELD: [UncertainField, FactName, ...FactName[]][] = [
  ['lineup', 'artists'],
  ['venue', 'venue', 'city', 'area'],
  ['date', 'date'],
  ['startTime', 'startTime'],
  ['tourName', 'tourName'],
  ['festivalName', 'festivalName'],
  ['priceMinorUnits', 'price'],
  ['seat', 'seat'],
];

/** 2 for a certain value, 1 for a guess and 0 for none. */
function getCertainty(
  facts: ConcertFacts,
  field: UncertainField,
  name: FactName,
): number {
  if (String(facts[name] ?? '') === '') return 0;
  return facts.uncertainFields.includes(field) ? 1 : 2;
}

/** Takes each field from `first`, unless `second` is more certain of it. */
export function mergeFacts(
  first: ConcertFacts,
  second: ConcertFacts,
): ConcertFacts {
  const merged: ConcertFacts = {
    ...first,
    doorsTime: first.doorsTime ?? second.doorsTime,
    printedText: first.printedText ?? second.printedText,
    uncertainFields: [],
  };
  for (const [field, name, ...otherNames] of FACTS_BY_FIELD) {
    const source =
      getCertainty(second, field, name) > getCertainty(first, field, name)
        ? second
        : first;
    Object.assign(merged, pick(source, [name, ...otherNames]));
    if (source.uncertainFields.includes(field))
      merged.uncertainFields.push(field);
  }
  return merged;
}
