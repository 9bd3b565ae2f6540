import { ApiError } from '../api/errors';
import type { ImportColumn, ImportKind } from '../api/import-report';
import { limits } from '../api/limits';

import { type Cell, getColumnLetter, type Sheet, toText } from './cells';
import { getColumnAnswerId } from './column-answers';
import { DAY_COLUMN, type Field, IGNORED_COLUMN, listColumnDefinitions } from './columns';
import { selectGridFields } from './grid-layout';
import { findHeader, type Header, MIN_KNOWN_HEADINGS } from './headings';
import { fillMergedCells } from './merged-cells';
import type { Questionnaire } from './questions';

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  kind: ImportKind;
  /** The sheet's name and the text above the headings. */
  title: string;
  hasHeadings: boolean;
  columns: ImportColumn[];
  columnIndexByField: Map<string, number>;
  /** The rows under the headings that hold something. */
  rows: TableRow[];
  questionnaire: Questionnaire;
}

const MAX_TITLE_LENGTH = 10_000;
const TOTAL_ROW_PATTERN =
  /^(?:(?:grand |sub-?)?totals?|summe|gesamt|hours|headcount|on duty)(?:[\d :]|hours|shifts|staff|employees|guards|sites|on duty|per day)*$/i;

export function assertWithinLimit(count: number, limit: number, unit: string): void {
  if (count > limit)
    throw new ApiError('import_too_large', {
      values: { limit: `${limit.toLocaleString('en')} ${unit}` },
    });
}

export function hasAnyColumn({ columnIndexByField }: Table, fields: Field[]): boolean {
  return fields.some((field) => columnIndexByField.has(field));
}

/** Cover sheets and notes are passed over. Between several tables, the manager chooses. */
function selectSheet(kind: ImportKind, sheets: Sheet[], { askQuestion }: Questionnaire) {
  const filledSheets = sheets.flatMap((sheet) => {
    const header = findHeader(kind, sheet.rows);
    return header ? { ...sheet, name: toText(sheet.name), header } : [];
  });
  if (filledSheets.length === 0) throw new ApiError('file_empty');

  const tables = filledSheets.filter(({ header }) => header.matchCount >= MIN_KNOWN_HEADINGS);
  if (filledSheets.length === 1) return filledSheets[0];
  if (tables.length === 1) return tables[0];
  const sheetName = askQuestion({
    id: 'sheet',
    type: 'choice',
    text: `Which sheet holds the ${kind}?`,
    options: filledSheets.map(({ name }) => ({ value: name, label: name })),
  });
  return filledSheets.find(({ name }) => name === sheetName);
}

function mapColumns(kind: ImportKind, header: Header, { answers }: Questionnaire): ImportColumn[] {
  const knownFields = new Set<string>(listColumnDefinitions(kind).map(({ field }) => field));
  const matchedFields = header.fields.includes(DAY_COLUMN)
    ? selectGridFields(header)
    : header.fields;

  const chosenFields = header.headings.map((_, index) => {
    const answerId = getColumnAnswerId(getColumnLetter(index));
    const field = answers[answerId];
    if (field === undefined || field === IGNORED_COLUMN || knownFields.delete(field)) return field;
    const problem = `For ${answerId}, choose one of: ${[...knownFields, IGNORED_COLUMN].join(', ')}`;
    throw new ApiError('invalid_input', { fields: { answers: problem } });
  });
  return matchedFields.map((field, index) => ({
    letter: getColumnLetter(index),
    heading: header.headings[index] ?? '',
    field: chosenFields[index] ?? (chosenFields.includes(field) ? IGNORED_COLUMN : field),
  }));
}

/** A site may be called "Total", so only a row with no other words is a total. */
function isTotalRow({ cells }: TableRow): boolean {
  const words = cells.filter((cell) => /\p{L}{2}/u.test(String(cell)));
  return words.length === 1 && TOTAL_ROW_PATTERN.test(toText(words[0]));
}

/** Ruled lines hold no data, and neither do rows with only a running number in an ignored column. */
function holdsData({ cells }: TableRow, columns: ImportColumn[]): boolean {
  return cells.some(
    (cell, index) => columns[index]?.field !== IGNORED_COLUMN && /[\p{L}\p{N}]/u.test(String(cell)),
  );
}

/** Finds the table in a file. Returns undefined while it is open which sheet is meant. */
export function findTable(
  kind: ImportKind,
  sheets: Sheet[],
  questionnaire: Questionnaire,
): Table | undefined {
  const sheet = selectSheet(kind, sheets, questionnaire);
  if (!sheet) return undefined;

  const columns = mapColumns(kind, sheet.header, questionnaire);
  const firstDataIndex = sheet.header.rowIndex + 1;
  const filledRows = fillMergedCells(sheet, columns, firstDataIndex);
  const rows = sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(firstDataIndex)
    .filter((row) => holdsData(row, columns) && !isTotalRow(row))
    .map(({ rowNumber }) => ({ rowNumber, cells: filledRows[rowNumber - 1] ?? [] }));
  assertWithinLimit(rows.length, limits.importRows, 'rows');

  const title = toText([sheet.name, ...sheet.rows.slice(0, firstDataIndex).flat()].join(' '));
  return {
    kind,
    title: title.slice(0, MAX_TITLE_LENGTH),
    hasHeadings: !sheet.header.isDataRow,
    columns,
    columnIndexByField: new Map(columns.map(({ field }, index) => [field, index])),
    rows,
    questionnaire,
  };
}

/** Whether `row` repeats the headings, as a printed list does on every page. */
export function repeatsHeader({ columns }: Table, { cells }: TableRow): boolean {
  return columns.every(({ heading }, index) => toText(cells[index]) === heading);
}
