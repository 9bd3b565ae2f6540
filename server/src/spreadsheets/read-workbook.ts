import { type Unzipped, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';
import { type Cell, getColumnIndex, type Sheet } from '@scheduling/domain/imports/cells';
import { assertWithinLimit } from '@scheduling/domain/imports/table';
import { formatFileSize } from '@scheduling/domain/text/format-file-size';

import { listMergedRanges } from './merged-ranges';

export const MAX_SHEET_ROWS = 1_048_576;

const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s(?:[^<>]*?\s)?r=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const ROW_PATTERN = /<(?:\w+:)?row\s(?:[^<>]*?\s)?r=["']([^"'<>]+)/g;
/** A time without a date lies on the first day of 1900 or 1904, whichever the workbook counts from. */
const LAST_EPOCH_YEAR = 1904;
/** The library's dates for the serial value 1, the time 24:00, in the 1900 and 1904 systems. */
const END_OF_DAY_DATES = ['1899-12-31', '1904-01-02'];

/** fflate allocates an entry's declared size and never more, so the declared sizes bound memory. */
function unpackXmlFiles(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > limits.importUnpackedBytes) {
        const limit = `${formatFileSize(limits.importUnpackedBytes)} when unpacked`;
        throw new ApiError('import_too_large', { values: { limit } });
      }
      return /\.(?:xml|rels)$/.test(name);
    },
  });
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
    columnCount = Math.max(columnCount, getColumnIndex(letters) + 1);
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
  if (time === '00:00' && END_OF_DAY_DATES.includes(date)) return '24:00';
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function toCell(value: Cell | boolean | Date | null): Cell {
  if (value instanceof Date) return formatDateCell(value);
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const files = unpackXmlFiles(bytes);
    const cellCount = Object.values(files).reduce((sum, file) => sum + countSpannedCells(file), 0);
    assertWithinLimit(cellCount, limits.importCells, 'cells, counting the empty ones between them');
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    const mergedRanges = listMergedRanges(files);
    return sheets.map(({ sheet, data }, index) => ({
      name: sheet,
      mergedRanges: mergedRanges[index],
      rows: data.map((row) => row.map(toCell)),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('import_type_unsupported', { cause: error });
  }
}
