import type {QueryResult, QueryResultRow} from 'pg';

export function getOnlyRow<Row extends QueryResultRow>({
  rows,
}: QueryResult<Row>): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
