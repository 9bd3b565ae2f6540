import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

export type SpreadsheetFormat = 'csv' | 'xlsx';
type Rows = (string | number)[][];

export interface Spreadsheet {
  format: SpreadsheetFormat;
  /** The first row is the header. */
  rows: Rows;
}

// Excel reads a CSV as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's own pattern misses a formula that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/;
const MAX_COLUMN_WIDTH = 70;

/** Text stays text in either format, even when it starts with "=". */
export async function writeSpreadsheet({ format, rows }: Spreadsheet): Promise<Uint8Array> {
  if (format === 'csv') {
    const content = `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
    return new TextEncoder().encode(content);
  }

  const cells = rows.map((row, index) =>
    row.map((value) => ({
      value,
      wrap: true,
      fontWeight: index === 0 ? ('bold' as const) : undefined,
    })),
  );
  return writeExcelFile(cells, {
    columns: measureColumns(rows),
    stickyRowsCount: 1,
  }).toBuffer();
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
