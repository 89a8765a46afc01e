import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {ListRow, type ListRowProps} from '../primitives/ListRow';

interface SuggestionRowProps<Value> extends Pick<
  ListRowProps,
  'icon' | 'tone' | 'title' | 'subtitle'
> {
  value: Value;
  onSelect: (value: Value) => void;
}

function UnmemoizedSuggestionRow<Value>({
  value,
  onSelect,
  ...rowProps
}: SuggestionRowProps<Value>): ReactElement {
  return (
    <ListRow {...rowProps} trailing={null} onPress={() => onSelect(value)} />
  );
}

/** A row under a text field. Each query returns new objects, so it compares its props by value. */
export const SuggestionRow = memo(
  UnmemoizedSuggestionRow,
  isEqual,
) as typeof UnmemoizedSuggestionRow;
