import { userFields } from '../api/users';
import type { CalendarDate } from '../time/calendar';

import { type Cell, quoteText, toText } from './cells';
import type { Field } from './columns';
import { type DateOrder, parseDates, resolveDateOrder } from './dates';
import type { RowReader } from './row-reader';
import { recordChange } from './rows';
import type { Table } from './table';

/** Spreadsheets keep 15 significant digits of a number. */
const SMALLEST_ROUNDED_NUMBER = 1e15;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** ="0042" and '0042 keep a spreadsheet from reading digits as a number. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'/;

type DigitField = 'guardId' | 'phone';

export function listDistinctCells(table: Table, fields: Field[]): Cell[] {
  const columnIndexes = fields.flatMap((field) => table.columnIndexByField.get(field) ?? []);
  return [
    ...new Set(table.rows.flatMap(({ cells }) => columnIndexes.map((index) => cells[index] ?? ''))),
  ];
}

export function resolveTableDateOrder(table: Table, dateFields: Field[]): DateOrder | undefined {
  return resolveDateOrder(listDistinctCells(table, dateFields).map(toText), table.questionnaire);
}

export function readDate(
  reader: RowReader,
  field: Field,
  order: DateOrder | undefined,
): CalendarDate | undefined {
  const text = reader.getText(field);
  if (text === '') return undefined;
  const dates = parseDates(text, order);
  if (dates.length === 1) return dates[0];
  reader.reportProblem(
    field,
    dates.length === 0
      ? `${quoteText(text)} is not a date. Write it like 2027-05-15`
      : `Say whether the day or the month comes first in ${quoteText(text)}`,
  );
  return undefined;
}

/** Reads digits that are text, such as an ID, and refuses them once a spreadsheet has rounded them. */
export function readDigits(reader: RowReader, field: DigitField): string | undefined {
  const cell = reader.getCell(field);
  const isRounded =
    typeof cell === 'number' ? cell >= SMALLEST_ROUNDED_NUMBER : EXPONENT_PATTERN.test(cell.trim());
  const text = reader.getText(field).replace(TEXT_MARKER_PATTERN, '$1');
  if (!isRounded) return reader.readValue(field, userFields[field], text);
  reader.reportProblem(
    field,
    'The spreadsheet stored this as a number, so its last digit or more is already lost. Format the column as Text, then type it again',
  );
  return undefined;
}

/** `readDigits` for a value that is saved, where a lost prefix matters. */
export function readStoredDigits(reader: RowReader, field: DigitField): string | undefined {
  const digits = readDigits(reader, field);
  if (digits && typeof reader.getCell(field) === 'number')
    reader.reportWarning(
      field,
      `Stored as a number, so a leading ${field === 'phone' ? '0 or +' : '0'} may be missing`,
    );
  return digits;
}

/** Whether `value` is what a spreadsheet leaves of `stored` when it takes it for a number. */
function hasLostPrefix(stored: unknown, value: unknown): boolean {
  return (
    typeof stored === 'string' && /^\+?\d+$/.test(stored) && stored.replace(/^[+0]+/, '') === value
  );
}

/** Lists in the row how `values` differ from `stored`, and returns the values that do. */
export function pickChanges<
  Values extends Partial<Record<Field, string | number | string[] | null>>,
>({ row, locateField }: RowReader, stored: NoInfer<Values>, values: Values): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field of Object.keys(values) as Field[]) {
    if (values[field] === undefined || hasLostPrefix(stored[field], values[field])) continue;
    if (recordChange(row, locateField(field).column, stored[field] ?? null, values[field]))
      changes[field] = values[field];
  }
  return changes;
}
