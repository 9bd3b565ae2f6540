import type { CellLocation } from '../api/import-report';
import type { Shape } from '../api/shape';
import { validate } from '../api/validate';

import { type Cell, getColumnLetter, isPlaceholder, toMultilineText, toText } from './cells';
import { type Field, listColumnDefinitions } from './columns';
import { addProblem, createImportRow } from './rows';
import { repeatsHeader, type Table, type TableRow } from './table';

export type RowReader = ReturnType<typeof createRowReader>;

/** Reads the cells of one row by field, and collects the outcome in `row`. */
export function createRowReader(table: Table, { rowNumber, cells }: TableRow) {
  const row = createImportRow(rowNumber);

  const getCell = (field: Field): Cell => cells[table.columnIndexByField.get(field) ?? -1] ?? '';

  function getText(field: Field): string {
    const text = toText(getCell(field));
    return isPlaceholder(text) ? '' : text;
  }

  function locateField(field: Field): CellLocation {
    const column = table.columns[table.columnIndexByField.get(field) ?? -1];
    const cell = column ? `${column.letter}${rowNumber}` : null;
    if (column?.heading) return { column: column.heading, cell };
    const definition = listColumnDefinitions(table.kind).find(
      (candidate) => candidate.field === field,
    );
    return { column: definition?.heading ?? field, cell };
  }

  /** Keeps only the first problem of a field: one that is invalid is not also "Required". */
  function reportProblem(field: Field, message: string): void {
    const location = locateField(field);
    if (!row.problems.some(({ column }) => column === location.column))
      addProblem(row, location, message);
  }

  function reportWarning(field: Field, message: string): void {
    row.warnings.push({ ...locateField(field), message });
  }

  /** Returns undefined when `input` is empty, or when it is invalid, which is reported. */
  function readValue<Value>(field: Field, shape: Shape<Value>, input: unknown = getText(field)) {
    if (input === '') return undefined;
    const result = validate(shape, input);
    if (result.isValid) return result.value;
    reportProblem(field, Object.values(result.problems).join('. '));
    return undefined;
  }

  function readMultilineValue(field: Field, shape: Shape<string>) {
    return readValue(field, shape, getText(field) && toMultilineText(getCell(field)));
  }

  // Only a CSV row can be longer than its headings, and then its values have slipped sideways.
  if (cells.slice(table.columns.length).some((cell) => toText(cell) !== '')) {
    addProblem(
      row,
      { column: 'No heading', cell: `${getColumnLetter(table.columns.length)}${rowNumber}` },
      'This row has more values than there are headings. Put quotes around a value that contains the separator',
    );
  }

  return {
    row,
    getCell,
    getText,
    locateField,
    reportProblem,
    reportWarning,
    readValue,
    readMultilineValue,
  };
}

/** Calls `readRow` for each row of a table that has one record per row, and returns the outcomes. */
export function readRows(table: Table, readRow: (reader: RowReader) => void) {
  return table.rows
    .filter((tableRow) => !repeatsHeader(table, tableRow))
    .map((tableRow) => {
      const reader = createRowReader(table, tableRow);
      readRow(reader);
      return reader.row;
    });
}
