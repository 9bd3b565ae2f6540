import type { ImportKind } from '../api/import-report';

import { type Cell, toText } from './cells';
import { DAY_COLUMN, IGNORED_COLUMN, listColumnDefinitions } from './columns';
import { findDayColumnIndexes } from './day-headings';

/** Titles and notes above the headings may take this many rows. */
export const HEADER_SEARCH_ROWS = 50;
const MAX_SHEET_COLUMNS = 16_384;

/** "Badge No. (optional)" and "badge_number" have the same key. */
function getHeadingKey(heading: Cell): string {
  return toText(heading)
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/\b(?:no|nr)\b|#/g, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that gives the field of each heading. Each field is used at most once. */
function createHeadingMatcher(kind: ImportKind) {
  const definitions = listColumnDefinitions(kind).map(({ field, heading, aliases }) => ({
    field,
    // In order of preference: beside "Date", a column "Day" holds weekdays.
    keys: [heading, field, ...aliases.split(',')].map(getHeadingKey),
  }));

  return (headings: Cell[]): string[] => {
    const headingKeys = headings.map(getHeadingKey);
    const fields = headings.map(() => IGNORED_COLUMN);
    for (const { field, keys } of definitions) {
      const matchingKey = keys.find((key) => headingKeys.includes(key));
      if (matchingKey) fields[headingKeys.indexOf(matchingKey)] = field;
    }
    const dayIndexes = kind === 'shifts' ? findDayColumnIndexes(headings) : [];
    for (const index of dayIndexes) fields[index] = DAY_COLUMN;
    return fields;
  };
}

/** The row with the most known headings or, when none has any, the first of the fullest rows. */
export function findHeader(kind: ImportKind, rows: Cell[][]) {
  const matchHeadings = createHeadingMatcher(kind);
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row, rowIndex) => {
      const cells = row.slice(0, MAX_SHEET_COLUMNS);
      const fields = matchHeadings(cells);
      const headings = cells.map(toText);
      const matchCount = fields.filter((field) => field !== IGNORED_COLUMN).length;
      return { rowIndex, headings, fields, matchCount, cellCount: headings.filter(Boolean).length };
    })
    .filter(({ cellCount }) => cellCount > 0)
    .sort((first, second) =>
      first.matchCount + second.matchCount > 0
        ? second.matchCount - first.matchCount
        : second.cellCount - first.cellCount,
    )
    .at(0);
}
