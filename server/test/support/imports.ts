import writeExcelFile from 'write-excel-file/node';

export const toCsv = (...lines: string[]) => Buffer.from(`${lines.join('\n')}\n`);

export const createDateCell = (isoValue: string) => ({
  value: new Date(`${isoValue}Z`),
  format: 'dd/mm/yyyy',
});

export const createTimeCell = (hour: number) => ({ value: hour / 24, format: 'hh:mm' });

export function toWorkbook(rowsBySheetName: Record<string, unknown[][]>): Promise<Buffer> {
  return writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}

export const listActions = ({ rows }) => rows.map(({ action }) => action);
