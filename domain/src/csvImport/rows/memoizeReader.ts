import {pick} from 'es-toolkit';
import type {ImportField} from '../mapping/importFields';
import type {RowWarning} from './parsedRow';
import {RowReader, type ColumnsByField} from './RowReader';

export type ValueReader<Value, Argument = void> = (
  reader: RowReader,
  argument: Argument,
) => Value;

/** A trie with one level for the argument and one for each column. */
interface CacheNode<Value> {
  children?: Map<unknown, CacheNode<Value>>;
  result?: {value: Value; warnings: RowWarning[]};
}

function getOrAddChild<Value>(
  node: CacheNode<Value>,
  key: unknown,
): CacheNode<Value> {
  const children = (node.children ??= new Map());
  let child = children.get(key);
  if (child === undefined) {
    child = {};
    children.set(key, child);
  }
  return child;
}

/**
 * Runs `readValue` once for each combination of its argument and the cells of `fields`,
 * since a log repeats most values and lacks most fields. `readValue` sees no other
 * field. Rows share the value, and each gets its warnings.
 */
export function memoizeReader<Value, Argument = void>(
  columnsByField: ColumnsByField,
  fields: ImportField[],
  readValue: ValueReader<Value, Argument>,
): ValueReader<Value, Argument> {
  const ownColumns = pick(columnsByField, fields);
  const columns = Object.values(ownColumns).flat();
  const root: CacheNode<Value> = {};

  return ({cells, warnings}, argument) => {
    const node = columns.reduce(
      (parent, {index}) => getOrAddChild(parent, cells[index]),
      getOrAddChild(root, argument),
    );
    if (node.result === undefined) {
      const reader = new RowReader(cells, ownColumns);
      node.result = {
        value: readValue(reader, argument),
        warnings: reader.warnings,
      };
    }
    const {result} = node;
    if (result.warnings.length > 0) warnings.push(...result.warnings);
    return result.value;
  };
}
