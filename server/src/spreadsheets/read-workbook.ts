import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';
import type { Cell, Sheet } from '@scheduling/domain/imports/cells';
import { assertWithinLimit } from '@scheduling/domain/imports/table';
import { formatFileSize } from '@scheduling/domain/text/format-file-size';

export const MAX_SHEET_ROWS = 1_048_576;

const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s(?:[^<>]*?\s)?r=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const ROW_PATTERN = /<(?:\w+:)?row\s(?:[^<>]*?\s)?r=["']([^"'<>]+)/g;
/** A time without a date lies on the first day of 1900 or 1904, whichever the workbook counts from. */
const LAST_EPOCH_YEAR = 1904;

/** fflate allocates an entry's declared size and never more, so the declared sizes bound memory. */
function unpackXmlFiles(bytes: Uint8Array): Uint8Array[] {
  let unpackedBytes = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > limits.importUnpackedBytes) {
        const limit = `${formatFileSize(limits.importUnpackedBytes)} when unpacked`;
        throw new ApiError('import_too_large', { values: { limit } });
      }
      return name.endsWith('.xml');
    },
  });
  return Object.values(files);
}

function getColumnNumber(letters: string): number {
  return letters
    ? 26 * getColumnNumber(letters.slice(0, -1)) + parseInt(letters.slice(-1), 36) - 9
    : 0;
}

/** The library fills the whole rectangle, so one stray cell far out would exhaust memory. */
function countSpannedCells(xmlFile: Uint8Array): number {
  const xml = new TextDecoder().decode(xmlFile);
  for (const [, rowNumber] of xml.matchAll(ROW_PATTERN))
    assertWithinLimit(Number(rowNumber), MAX_SHEET_ROWS, 'rows');

  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/** The library gives a cell's wall-clock time as UTC, up to a millisecond short. */
function formatDateCell(value: Date): string {
  const rounded = new Date(Math.round(value.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) return String(rounded);
  const [date = '', time = ''] = rounded
    .toISOString()
    .replace(/(?::00)?\.000Z$/, '')
    .split('T');
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function toCell(value: Cell | boolean | Date | null): Cell {
  if (value instanceof Date) return formatDateCell(value);
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const cellCount = unpackXmlFiles(bytes).reduce((sum, file) => sum + countSpannedCells(file), 0);
    assertWithinLimit(cellCount, limits.importCells, 'cells, counting the empty ones between them');
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(toCell)),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('import_type_unsupported', { cause: error });
  }
}
