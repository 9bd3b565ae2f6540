/** Date and time cells arrive as ISO text. Only a workbook has numbers. */
export type Cell = string | number;

/** Indexes from 0. Each edge is included. */
export interface CellRange {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export interface Sheet {
  name: string;
  /** Empty rows are included, so that an index gives the row number. */
  rows: Cell[][];
  mergedRanges?: CellRange[];
}

// Zero-width spaces and direction marks come along when a phone number is pasted.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NO_BREAK_SPACES = /[\u00A0\u202F]/g;
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|#?n\/a)?$/i;
const MAX_QUOTED_LENGTH = 60;

export function toMultilineText(cell: Cell = ''): string {
  return String(cell)
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NO_BREAK_SPACES, ' ')
    .trim();
}

export function toText(cell?: Cell): string {
  return cell === '' ? '' : toMultilineText(cell).replace(/\s+/g, ' ');
}

/** Whether `text` is empty or stands for "no value". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** 0 is "A" and 26 is "AA". */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

/** "A" is 0 and "AA" is 26. */
export function getColumnIndex(letters: string): number {
  const prefixCount = letters.length > 1 ? getColumnIndex(letters.slice(0, -1)) + 1 : 0;
  return 26 * prefixCount + letters.charCodeAt(letters.length - 1) - 'A'.charCodeAt(0);
}
