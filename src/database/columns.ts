import type {ColumnSchema} from '@nozbe/watermelondb';
import {memoize} from 'es-toolkit';
import {z} from 'zod';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import type {TableName} from '@stublight/domain/records/recordTypes';

interface FieldColumn {
  name: string;
  type: ColumnSchema['type'] | 'json';
  isOptional: boolean;
}

/** Returns the schema inside any `nullable` and `default`. */
export function unwrapSchema(schema: z.core.SomeType): z.core.SomeType {
  return schema instanceof z.ZodNullable || schema instanceof z.ZodDefault
    ? unwrapSchema(schema.unwrap())
    : schema;
}

function getColumnType(fieldSchema: z.core.SomeType): FieldColumn['type'] {
  if (fieldSchema instanceof z.ZodNumber) return 'number';
  if (fieldSchema instanceof z.ZodBoolean) return 'boolean';
  if (
    fieldSchema instanceof z.ZodArray ||
    fieldSchema instanceof z.ZodRecord ||
    fieldSchema instanceof z.ZodObject
  )
    return 'json';
  if (
    fieldSchema instanceof z.core.$ZodString ||
    fieldSchema instanceof z.ZodEnum
  )
    return 'string';
  throw new Error(
    `fieldSchema ${fieldSchema.constructor.name} has no column type`,
  );
}

/** Returns one column for each record field, under the field's name. */
export const getFieldColumns = memoize((table: TableName): FieldColumn[] =>
  Object.entries(recordSchemas[table].shape).map(([name, fieldSchema]) => ({
    name,
    type: getColumnType(unwrapSchema(fieldSchema)),
    isOptional: z.safeParse(fieldSchema, null).success,
  })),
);
