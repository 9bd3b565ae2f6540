import type { ImportKind } from '../api/import-report';

import { DAY_COLUMN, IGNORED_COLUMN, listColumnDefinitions, PERSON_FIELDS } from './columns';
import { findDayColumnIndexes } from './day-headings';
import { parseTimeRange } from './times';
import { findWeekdayColumnIndexes } from './weekday-headings';

/** "Badge No. (optional)" and "badge_number" have the same key. */
function getHeadingKey(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/\b(?:no|nr)\b|#/g, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that gives the field of each heading. Each field is used at most once. */
function createFieldMatcher(kind: ImportKind) {
  const definitions = listColumnDefinitions(kind).map(({ field, heading, aliases }) => ({
    field,
    // In order of preference: beside "Date", a column "Day" holds weekdays.
    keys: [heading, field, ...aliases.split(',')].map(getHeadingKey),
  }));

  return (headings: string[]): string[] => {
    const headingKeys = headings.map(getHeadingKey);
    const fields = headings.map(() => IGNORED_COLUMN);
    for (const { field, keys } of definitions) {
      const matchingKey = keys.find((key) => headingKeys.includes(key));
      if (matchingKey) fields[headingKeys.indexOf(matchingKey)] = field;
    }
    return fields;
  };
}

/** Weekdays alone name a grid's days, unless one of `adjacentRows` has the dates. */
function findGridColumnIndexes(headings: string[], adjacentRows: string[][]): number[] {
  const dayIndexes = findDayColumnIndexes(headings);
  if (dayIndexes.length > 0) return dayIndexes;

  const weekdayIndexes = findWeekdayColumnIndexes(headings);
  const hasAdjacentDates = adjacentRows.some((row) => {
    const texts = weekdayIndexes.map((index) => row[index] ?? '');
    // "6-14" is a shift here, and not 14 June.
    return findDayColumnIndexes(texts).length === texts.length && !texts.every(parseTimeRange);
  });
  return hasAdjacentDates ? [] : weekdayIndexes;
}

function isCompleteShiftHeader(fields: string[]): boolean {
  const hasAny = (...candidates: string[]) => candidates.some((field) => fields.includes(field));
  const isList = hasAny('site') && hasAny('startTime', 'times');
  return hasAny(...PERSON_FIELDS) && (isList || hasAny(DAY_COLUMN));
}

/** What each cell of `rows` would be read as, if its row were the header. */
export function matchHeadings(kind: ImportKind, rows: string[][]): string[][] {
  const fieldsByRow = rows.map(createFieldMatcher(kind));
  if (kind !== 'shifts') return fieldsByRow;

  const getRow = (rowIndex: number) => rows[rowIndex] ?? [];
  for (const [rowIndex, fields] of fieldsByRow.entries()) {
    const adjacentRows = [getRow(rowIndex - 1), getRow(rowIndex + 1)];
    for (const index of findGridColumnIndexes(getRow(rowIndex), adjacentRows))
      fields[index] = DAY_COLUMN;
    // Under a complete header, the numbers and dates in a row are values, and not days.
    if (isCompleteShiftHeader(fields)) break;
  }
  return fieldsByRow;
}
