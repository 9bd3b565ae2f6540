import type { ImportKind } from '../api/import-report';

import { type Cell, toText } from './cells';
import { DAY_COLUMN, IGNORED_COLUMN } from './columns';
import { matchHeadings } from './match-headings';

/** Titles and notes above the headings may take this many rows. */
export const HEADER_SEARCH_ROWS = 50;
/** A single match may be a value, such as the role "Guard". */
export const MIN_KNOWN_HEADINGS = 2;
const MAX_SHEET_COLUMNS = 16_384;
/** An email address, or a number, date or time. */
const VALUE_PATTERN = /\w@\w|^[+-]?\d[\d .,:/-]{2,}$/;

export type Header = ReturnType<typeof toHeader>;

/** `rowIndex` is the header's last row. */
function toHeader(rowIndex: number, headings: string[], fields: string[]) {
  const fieldCount = fields.filter((field) => field !== IGNORED_COLUMN).length;
  const isDataRow =
    fieldCount < MIN_KNOWN_HEADINGS && headings.some((text) => VALUE_PATTERN.test(text));
  return {
    rowIndex,
    headings,
    fields,
    isDataRow,
    matchCount: isDataRow ? 0 : fieldCount,
    cellCount: headings.filter(Boolean).length,
  };
}

/**
 * Headings take two rows when `adjacent` names a field where `header` is empty. The lower row is
 * the more exact one: "From" under "Time".
 */
function joinHeaderRows(header: Header, adjacent: Header | undefined): Header {
  if (!adjacent?.matchCount) return header;
  const firstDayIndex = header.fields.indexOf(DAY_COLUMN);
  const addedIndexes = adjacent.fields
    .slice(0, firstDayIndex < 0 ? header.fields.length : firstDayIndex)
    .flatMap((field, index) =>
      field === IGNORED_COLUMN || field === DAY_COLUMN || header.fields.includes(field)
        ? []
        : index,
    );
  const emptyIndexes = addedIndexes.filter((index) => header.headings[index] === '');
  if (emptyIndexes.length === 0) return header;

  const isBelow = adjacent.rowIndex > header.rowIndex;
  const replacedIndexes = isBelow ? addedIndexes : emptyIndexes;
  const joinCells = (key: 'headings' | 'fields') =>
    header[key].map((text, index) =>
      replacedIndexes.includes(index) ? (adjacent[key][index] ?? text) : text,
    );
  return toHeader(
    Math.max(header.rowIndex, adjacent.rowIndex),
    joinCells('headings'),
    joinCells('fields'),
  );
}

/** The row with the most known headings or, when none has any, the first of the fullest rows. */
export function findHeader(kind: ImportKind, rows: Cell[][]): Header | undefined {
  const textsByRow = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => row.slice(0, MAX_SHEET_COLUMNS).map(toText));
  const candidates = matchHeadings(kind, textsByRow).map((fields, rowIndex) =>
    toHeader(rowIndex, textsByRow[rowIndex] ?? [], fields),
  );
  const [best] = candidates
    .filter(({ cellCount }) => cellCount > 0)
    .sort((first, second) =>
      first.matchCount + second.matchCount > 0
        ? second.matchCount - first.matchCount
        : second.cellCount - first.cellCount,
    );
  if (!best) return undefined;
  const withRowAbove = joinHeaderRows(best, candidates[best.rowIndex - 1]);
  return joinHeaderRows(withRowAbove, candidates[best.rowIndex + 1]);
}
