import type { ImportColumn } from '../api/import-report';
import { parseClockTime } from '../time/wall-clock';

import { type Cell, toText } from './cells';
import { DAY_COLUMN, IGNORED_COLUMN, PERSON_FIELDS } from './columns';
import { findDayColumnIndexes } from './day-headings';
import type { Header } from './headings';
import { parseWeekdayHeading } from './weekday-headings';

/** A day has one column, or several under one heading, such as its start and its end. */
export interface GridDay {
  heading: string;
  letter: string;
  columnIndexes: number[];
}

const GRID_FIELDS = [...PERSON_FIELDS, 'firstName', 'site'];
/** "8" or "7.50" after a start may be its end or its hours. */
const HOUR_COUNT_PATTERN = /^(?:[1-9]|1[0-2])(?:\.(?:25|50))?$/;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'F', 'S'];

/** A grid's comments are about a person, and must not become the notes of their shifts. */
export function selectGridFields({ headings, fields }: Header): string[] {
  const gridFields = fields.map((field) => (GRID_FIELDS.includes(field) ? field : IGNORED_COLUMN));
  const dayIndexes = fields.flatMap((field, index) => (field === DAY_COLUMN ? index : []));
  const columnsPerDay = Math.min(
    ...dayIndexes.map((index, position) => (dayIndexes[position + 1] ?? Infinity) - index),
  );
  for (const dayIndex of dayIndexes) {
    gridFields[dayIndex] = DAY_COLUMN;
    for (let offset = 1; offset < columnsPerDay && headings[dayIndex + offset] === ''; offset++)
      gridFields[dayIndex + offset] = DAY_COLUMN;
  }

  // The heading over the names is often empty, or holds the month.
  const cornerIndex = fields.indexOf(DAY_COLUMN) - 1;
  if (cornerIndex >= 0 && !PERSON_FIELDS.some((field) => fields.includes(field)))
    gridFields[cornerIndex] = 'fullName';
  return gridFields;
}

export function listGridDays(columns: ImportColumn[]): GridDay[] {
  const days: GridDay[] = [];
  for (const [index, { field, heading, letter }] of columns.entries()) {
    if (field !== DAY_COLUMN) continue;
    if (heading) days.push({ heading, letter, columnIndexes: [index] });
    else days.at(-1)?.columnIndexes.push(index);
  }
  return days;
}

function getCellTexts({ columnIndexes }: GridDay, cells: Cell[]): string[] {
  return columnIndexes.map((index) => toText(cells[index]));
}

/**
 * The texts to read for `day`. A start is joined with its end. One further column holds the hours.
 * More may hold a break or a second shift, so their texts become a code to ask about.
 */
export function listDayTexts(day: GridDay, cells: Cell[]): string[] {
  const texts = getCellTexts(day, cells);
  const [start = '', end = '', ...furtherTexts] = texts;
  if (!parseClockTime(end) || !parseClockTime(start)) return [...new Set(texts)];
  if (HOUR_COUNT_PATTERN.test(end)) return [texts.filter(Boolean).join(' | ')];
  const filledTexts = furtherTexts.filter(Boolean);
  return [`${start}-${end}`, filledTexts.length > 1 ? filledTexts.join(' | ') : ''];
}

/**
 * For a row that names no known person. It may hold `labels` for the columns, which are weekdays or
 * words such as "In" and "Out", or the `days` of another grid.
 */
export function classifyHeadingRow(days: GridDay[], cells: Cell[]): 'labels' | 'days' | undefined {
  const textsByDay = days.map((day) => getCellTexts(day, cells));
  const firstTexts = textsByDay.map(([text = '']) => text).filter(Boolean);
  const distinctCount = new Set(firstTexts).size;

  const holdsWeekdays =
    firstTexts.every((text) => WEEKDAY_INITIALS.includes(text) || parseWeekdayHeading(text)) &&
    distinctCount >= Math.min(days.length, WEEKDAY_INITIALS.length);
  if (holdsWeekdays)
    return days.every(({ heading }) => parseWeekdayHeading(heading)) ? 'days' : 'labels';

  const holdsWords = (texts: string[]) =>
    new Set(texts).size > 1 && texts.every((text) => /^\p{L}\D+$/u.test(text));
  if (distinctCount === 1 && textsByDay.every(holdsWords)) return 'labels';

  const dayCount = findDayColumnIndexes(firstTexts).length;
  return dayCount > 0 && dayCount === distinctCount ? 'days' : undefined;
}
