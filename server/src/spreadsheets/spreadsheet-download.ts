import type { Download, Services } from '../operation';

import type { Spreadsheet } from './write-spreadsheet';

const MIME_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Writes the file in a worker thread, so that a large export delays no other request. */
export async function createSpreadsheetDownload(
  { threads }: Services,
  { name, format, rows }: Spreadsheet & { name: string },
): Promise<Download> {
  const bytes = await threads.run('writeSpreadsheet', { format, rows });
  return {
    fileName: `${name}.${format}`,
    mimeType: MIME_TYPES[format],
    content: Buffer.from(bytes),
  };
}
