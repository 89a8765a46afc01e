import {isEqual, pickBy} from 'es-toolkit';

export function pickChangedFields<Fields extends Record<string, unknown>>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  return pickBy(
    fields,
    (value, field) => !isEqual(value, initialFields[field]),
  );
}
