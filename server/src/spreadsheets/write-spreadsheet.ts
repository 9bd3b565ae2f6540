import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

import type { Download } from '../operation';

export type SpreadsheetFormat = 'csv' | 'xlsx';
type Rows = (string | number)[][];

// Excel reads a CSV as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's own pattern misses a formula that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/;
const MAX_COLUMN_WIDTH = 70;

/** The first row is the header. Text stays text in either format, even when it starts with "=". */
export async function writeSpreadsheet(
  format: SpreadsheetFormat,
  name: string,
  rows: Rows,
): Promise<Download> {
  const fileName = `${name}.${format}`;
  if (format === 'csv') {
    const content = `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
    return { fileName, mimeType: 'text/csv; charset=utf-8', content };
  }

  const cells = rows.map((row, index) =>
    row.map((value) => ({
      value,
      wrap: true,
      fontWeight: index === 0 ? ('bold' as const) : undefined,
    })),
  );
  const content = await writeExcelFile(cells, {
    columns: measureColumns(rows),
    stickyRowsCount: 1,
  }).toBuffer();
  return {
    fileName,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content,
  };
}

function measureColumns(rows: Rows) {
  return rows[0]?.map((_, index) => {
    const longest = rows.reduce(
      (length, row) => Math.max(length, String(row[index] ?? '').length),
      0,
    );
    return { width: Math.min(longest + 2, MAX_COLUMN_WIDTH) };
  });
}
