import { isUtf8 } from 'node:buffer';

import Papa from 'papaparse';

import { ApiError } from '@scheduling/domain/api/errors';
import type { ImportKind } from '@scheduling/domain/api/import-report';
import { limits } from '@scheduling/domain/api/limits';
import type { Sheet } from '@scheduling/domain/imports/cells';
import { findHeader, HEADER_SEARCH_ROWS } from '@scheduling/domain/imports/headings';
import { assertWithinLimit } from '@scheduling/domain/imports/table';

import { MAX_SHEET_ROWS } from './read-workbook';

const DELIMITERS = [',', ';', '\t', '|'];
/** `writeSpreadsheet` puts this before text that a spreadsheet would run as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@\t\n])/;

/** The delimiter that yields the most known headings. Titles and decimal commas mislead a count. */
function selectDelimiter(text: string, kind: ImportKind): string {
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
      fastMode: false,
    });
    const header = findHeader(kind, data);
    return header ? { delimiter, ...header } : [];
  }).sort(
    (first, second) => second.matchCount - first.matchCount || second.cellCount - first.cellCount,
  );
  return best?.delimiter ?? ',';
}

export function readCsv(bytes: Uint8Array, kind: ImportKind): Sheet {
  if (!isUtf8(bytes)) throw new ApiError('import_not_utf8');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text, kind);
  // In `a, "b, c"` the space would turn the quotes into text.
  const spacesBeforeQuote = new RegExp(`(?<=[${delimiter}]) +(?="(?!"))`, 'g');
  const { data, errors } = Papa.parse<string[]>(text.replace(spacesBeforeQuote, ''), {
    delimiter,
    // One for the line break that ends the last row, and one that exceeds the limit.
    preview: MAX_SHEET_ROWS + 2,
    transform: (value) => value.replace(FORMULA_ESCAPE, ''),
  });

  const [quoteError] = errors;
  if (quoteError)
    throw new ApiError('import_quotes_unbalanced', {
      values: { row: String((quoteError.row ?? 0) + 1) },
    });
  assertWithinLimit(data.length - 1, MAX_SHEET_ROWS, 'rows');
  const columnCount = data.reduce((count, row) => Math.max(count, row.length), 0);
  assertWithinLimit(data.length * columnCount, limits.importCells, 'cells');
  return { name: '', rows: data };
}
