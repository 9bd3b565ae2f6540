import { personalFields } from '../api/people';
import type { Shape } from '../api/shape';
import type { CalendarDate } from '../time/calendar';

import { quoteText, toText } from './cells';
import type { Field } from './columns';
import { type DateOrder, parseDates, resolveDateOrder } from './dates';
import type { RowReader } from './row-reader';
import { recordChange } from './rows';
import type { Table } from './table';

/** Spreadsheets keep 15 significant digits of a number. */
const SMALLEST_ROUNDED_NUMBER = 1e15;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?e\+\d+$/i;

export function resolveTableDateOrder(table: Table, dateFields: Field[]): DateOrder | undefined {
  const columnIndexes = dateFields.flatMap((field) => table.columnIndexByField.get(field) ?? []);
  const dateCells = new Set(
    table.rows.flatMap(({ cells }) => columnIndexes.map((index) => cells[index])),
  );
  return resolveDateOrder([...dateCells].map(toText), table.questionnaire);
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
export function readDigits(reader: RowReader, field: Field, shape: Shape<string>) {
  const cell = reader.getCell(field);
  const isRounded =
    typeof cell === 'number' ? cell >= SMALLEST_ROUNDED_NUMBER : EXPONENT_PATTERN.test(cell.trim());
  if (!isRounded) return reader.readValue(field, shape);
  reader.reportProblem(
    field,
    'The spreadsheet stored this as a number, so its last digit or more is already lost. Format the column as Text, then type it again',
  );
  return undefined;
}

export function readPhone(reader: RowReader): string | undefined {
  const phone = readDigits(reader, 'phone', personalFields.phone);
  if (phone && typeof reader.getCell('phone') === 'number')
    reader.reportWarning('phone', 'Stored as a number, so a leading 0 or + may be missing');
  return phone;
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
