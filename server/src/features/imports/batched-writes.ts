import { groupBy } from '@scheduling/domain/collections/group-by';

import { updateRows } from '../../db/expressions';

import type { ProgressListener } from './run-import';

/** Other requests get their turn between batches. */
export async function writeInBatches<Item>(
  items: Item[],
  { batchSize, onProgress }: { batchSize: number; onProgress?: ProgressListener },
  writeBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await writeBatch(items.slice(startIndex, startIndex + batchSize));
    await onProgress?.(Math.min(1, (startIndex + batchSize) / items.length));
  }
}

/** Writes only the columns that each row has, so that a concurrent edit of another one survives. */
export const updatePartialRows: typeof updateRows = async (db, table, rows) => {
  const changedRows = rows.filter((row) => Object.keys(row).some((key) => key !== 'id'));
  for (const group of groupBy(changedRows, (row) => Object.keys(row).join()).values())
    await updateRows(db, table, group);
};
