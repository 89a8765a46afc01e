import {chunk} from 'es-toolkit';

/** Maps one batch at a time, and stops at the first rejection. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, batchSize)) {
    results.push(...(await mapBatch(batch)));
  }
  return results;
}
