import type { ImportColumn } from '../api/import-report';

import type { Cell, Sheet } from './cells';
import { DAY_COLUMN } from './columns';

/**
 * A workbook stores a merged cell's value only in its first cell. This repeats the value in each
 * row and each day that the cell spans, from `firstRowIndex` on.
 */
export function fillMergedCells(
  { rows, mergedRanges = [] }: Sheet,
  columns: ImportColumn[],
  firstRowIndex: number,
): Cell[][] {
  const ranges = mergedRanges.filter(({ top }) => top >= firstRowIndex);
  if (ranges.length === 0) return rows;

  const filledRows = rows.map((cells) => [...cells]);
  const isDay = (index: number) => columns[index]?.field === DAY_COLUMN;
  for (const { top, bottom, left, right } of ranges) {
    const value = rows[top]?.[left] ?? '';
    for (const cells of filledRows.slice(top, bottom + 1)) {
      cells[left] = value;
      for (let index = left + 1; index <= right; index++)
        if (isDay(left) && isDay(index)) cells[index] = value;
    }
  }
  return filledRows;
}
