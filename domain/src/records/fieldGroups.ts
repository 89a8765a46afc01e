import {memoize, uniqBy} from 'es-toolkit';
import {EDIT_LOG_FIELDS} from './editLogs';
import type {TableName} from './recordTypes';
import {getFieldNames} from './tables';

/** Fields that share one timestamp, stored under the first field's name. */
export type FieldGroup = readonly [string, ...string[]];

const MULTI_FIELD_GROUPS: Partial<Record<TableName, FieldGroup[]>> = {
  artists: [['catalogId', 'imageUrl']],
  venues: [['lat', 'lng', 'locationPrecision']],
  concerts: [
    ['startAt', 'endAt', 'timezone', 'localDate', 'datePrecision'],
    ['priceMinorUnits', 'currency'],
  ],
};

/** Ignored in a push, and taken as they are in a pull. */
export const SERVER_OWNED_FIELDS = ['shareToken'];

const UNSTAMPED_FIELDS = [
  'id',
  'createdAt',
  'updatedAt',
  'fieldTimestamps',
  ...SERVER_OWNED_FIELDS,
  ...EDIT_LOG_FIELDS,
];

export const getFieldGroups = memoize((table: TableName): FieldGroup[] => {
  const groups = getFieldNames(table)
    .filter(field => !UNSTAMPED_FIELDS.includes(field))
    .map(
      (field): FieldGroup =>
        MULTI_FIELD_GROUPS[table]?.find(group => group.includes(field)) ?? [
          field,
        ],
    );
  return uniqBy(groups, group => group[0]);
});
