import type { CellLocation, CellMessage, ImportRow, ImportSummary } from '../api/import-report';

import { toText } from './cells';

type StoredValue = string | number | string[] | null;

export function createImportRow(rowNumber: number): ImportRow {
  return {
    row: rowNumber,
    action: 'unchanged',
    values: {},
    changes: [],
    problems: [],
    warnings: [],
  };
}

export function addProblem(row: ImportRow, location: CellLocation, message: string): void {
  row.action = 'problem';
  row.problems.push({ ...location, message });
}

export function markAsNew(row: ImportRow): void {
  if (row.action !== 'problem') row.action = 'new';
}

function formatValue(value: StoredValue): string {
  return Array.isArray(value) ? [...value].sort().join(', ') : toText(value ?? '');
}

/** An absent value never differs, so that an empty cell or a missing column erases nothing. */
export function differsFromStored(stored: StoredValue, value: StoredValue | undefined): boolean {
  return value !== undefined && formatValue(stored) !== formatValue(value);
}

/** Lists the change in `row` if `after` differs from `before`, and returns whether it does. */
export function recordChange(
  row: ImportRow,
  column: string,
  before: StoredValue,
  after: StoredValue | undefined,
): boolean {
  if (!differsFromStored(before, after)) return false;
  if (row.action === 'unchanged') row.action = 'changed';
  row.changes.push({ column, before: formatValue(before), after: formatValue(after ?? null) });
  return true;
}

export function summarizeRows(rows: ImportRow[]): ImportSummary {
  const counts = { new: 0, changed: 0, unchanged: 0, problem: 0 };
  let firstDate: string | null = null;
  for (const { action, values } of rows) {
    counts[action]++;
    if (values.date && (!firstDate || values.date < firstDate)) firstDate = values.date;
  }
  return { counts, firstDate };
}

/** "Email (B7): Required" */
export function formatCellMessage({ column, cell, message }: CellMessage): string {
  return `${column}${cell ? ` (${cell})` : ''}: ${message}`;
}
