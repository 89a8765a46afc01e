import type {ReactElement} from 'react';
import {Icon} from '../primitives/Icon';
import {ListCard} from '../primitives/ListCard';
import {ListRow, type ListRowProps} from '../primitives/ListRow';

/** Replaces a `Section` that has no content with one row that adds some. */
export function EmptySection(rowProps: ListRowProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        aria-label={rowProps.title}
        trailing={<Icon name="plus" color="accentText" />}
        {...rowProps}
      />
    </ListCard>
  );
}
