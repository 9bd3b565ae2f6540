import { escape as escapeHtml } from 'html-escaper';

interface PrintedTable {
  title: string;
  subtitle: string;
  columns: string[];
  rows: string[][];
  /** Leaves room to cut the rows apart. */
  isCutIntoSlips?: boolean;
}

const STYLE = `
  @page { margin: 16mm }
  body { font: 10.5pt/1.35 system-ui, sans-serif; color: black }
  h1 { font-size: 17pt; margin: 0 }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { padding: 4pt 8pt 4pt 0; text-align: left; vertical-align: top; white-space: pre-line; border-bottom: 0.5pt solid #888 }
  tr { break-inside: avoid }
  .slips td { width: 50%; overflow-wrap: anywhere; padding: 22pt 8pt; font-size: 12pt; border-bottom-style: dashed }`;

/** A page for `printHtml`. Its header row repeats on every sheet. */
export function renderPrintedTable({
  title,
  subtitle,
  columns,
  rows,
  isCutIntoSlips,
}: PrintedTable): string {
  const renderRow = (cells: string[], tag: string) =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style>
    <h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p>
    <table class="${isCutIntoSlips ? 'slips' : ''}"><thead>${renderRow(columns, 'th')}</thead>
    <tbody>${rows.map((row) => renderRow(row, 'td')).join('')}</tbody></table></html>`;
}
