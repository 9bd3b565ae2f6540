import type { DailyTimes } from '../shifts/daily-period';

import { quoteText, toText } from './cells';
import { parseDates, splitDateAndTime } from './dates';
import { listDistinctCells } from './field-readers';
import type { RowReader } from './row-reader';
import type { Table } from './table';
import { parseTimeCell, parseTimeRange, type TimeCell } from './times';
import { hasUsualLength, resolveTimeRange, usesTwentyFourHourClock } from './twelve-hour-clock';

function parseRangeCell(text: string): TimeCell[] {
  const range = parseTimeRange(text);
  if (!range) return [];
  return [
    { time: range.startTime, timeText: range.startText },
    { time: range.endTime, timeText: range.endText },
  ];
}

function readTime(reader: RowReader, field: 'startTime' | 'endTime'): TimeCell | undefined {
  const timeCell = parseTimeCell(reader.getCell(field));
  if (timeCell) return timeCell;

  // In a workbook, a date and time at midnight cannot be told from a date.
  const text = reader.getText(field);
  const otherText = reader.getText(field === 'startTime' ? 'endTime' : 'startTime');
  if (!splitDateAndTime(text) && parseDates(text).length > 0 && splitDateAndTime(otherText))
    return { time: '00:00', timeText: '00:00', dateText: text };

  reader.reportProblem(
    field,
    text ? `${quoteText(text)} is not a time. Write the site's local time, like 18:00` : 'Required',
  );
  return undefined;
}

export function readTimes(reader: RowReader): (TimeCell | undefined)[] {
  const rangeText = reader.getText('times');
  if (!rangeText || reader.getText('startTime'))
    return [readTime(reader, 'startTime'), readTime(reader, 'endTime')];
  const times = parseRangeCell(rangeText);
  if (times.length > 0) return times;
  reader.reportProblem(
    'times',
    `${quoteText(rangeText)} is not a start and an end. Write them like 18:00-02:00`,
  );
  return [];
}

/** Returns a `resolveTimeRange` that does not ask where the list's own spelling gives the answer. */
export function createTimesResolver(table: Table) {
  const provesTwentyFourHourClock = listDistinctCells(table, ['startTime', 'endTime', 'times'])
    .flatMap((cell) => parseTimeCell(cell) ?? parseRangeCell(toText(cell)))
    .some(({ timeText }) => usesTwentyFourHourClock(timeText));

  return (start: TimeCell, end: TimeCell): DailyTimes | undefined => {
    const times = { startTime: start.time, endTime: end.time };
    // Time cells and exports have this form.
    const isCanonical = start.timeText === start.time && end.timeText === end.time;
    if (isCanonical || (provesTwentyFourHourClock && hasUsualLength(times))) return times;
    return resolveTimeRange(
      { ...times, startText: start.timeText, endText: end.timeText },
      table.questionnaire,
    );
  };
}
