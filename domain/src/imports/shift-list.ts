import type { ImportRow } from '../api/import-report';
import { assignmentFields } from '../api/shifts';
import { MAX_SHIFT_HOURS } from '../shifts/period';
import type { TypedPeriod } from '../shifts/typed-period';
import { countDaysBetween } from '../time/calendar';

import { quoteText } from './cells';
import { type DateOrder, parseDates, splitDateAndTime } from './dates';
import { readDate, resolveTableDateOrder } from './field-readers';
import { readRows, type RowReader } from './row-reader';
import type { ShiftResolver } from './shift-resolver';
import { hasAnyColumn, type Table } from './table';
import { mayUseTwelveHourClock, parseTimeCell, parseTimeRange, type TimeCell } from './times';

function readTime(reader: RowReader, field: 'startTime' | 'endTime'): TimeCell | undefined {
  const timeCell = parseTimeCell(reader.getCell(field));
  if (timeCell) return timeCell;

  // In a workbook, a date and time at midnight cannot be told from a date.
  const text = reader.getText(field);
  const otherText = reader.getText(field === 'startTime' ? 'endTime' : 'startTime');
  if (!splitDateAndTime(text) && parseDates(text).length > 0 && splitDateAndTime(otherText))
    return { time: '00:00', dateText: text };

  reader.reportProblem(
    field,
    text ? `${quoteText(text)} is not a time. Write the site's local time, like 18:00` : 'Required',
  );
  return undefined;
}

function readTimes(reader: RowReader): (TimeCell | undefined)[] {
  const rangeText = reader.getText('times');
  if (!rangeText || reader.getText('startTime'))
    return [readTime(reader, 'startTime'), readTime(reader, 'endTime')];
  const range = parseTimeRange(rangeText);
  if (range) return [{ time: range.startTime }, { time: range.endTime }];
  reader.reportProblem(
    'times',
    `${quoteText(rangeText)} is not a start and an end. Write them like 18:00-02:00`,
  );
  return [];
}

/** An end date adds nothing to the times, but one that contradicts them must not be passed over. */
function checkEndDate(
  reader: RowReader,
  field: 'endDate' | 'endTime',
  typed: TypedPeriod,
  order?: DateOrder,
) {
  const endDate = readDate(reader, field, order);
  const endsOnNextDay =
    typed.endTime <= typed.startTime && !/\b24[:.]00/.test(reader.getText('endTime'));
  if (endDate && countDaysBetween(typed.date, endDate) !== Number(endsOnNextDay))
    reader.reportProblem(
      field,
      `The end must be after the start, by at most ${MAX_SHIFT_HOURS} hours`,
    );
}

function readTypedPeriod(reader: RowReader, order?: DateOrder): TypedPeriod | undefined {
  const [start, end] = readTimes(reader);
  const date = readDate(
    reader,
    start?.dateText && !reader.getText('date') ? 'startTime' : 'date',
    order,
  );
  if (!date && start) reader.reportProblem(start.dateText ? 'startTime' : 'date', 'Required');
  if (!date || !start || !end) return undefined;

  const typed = {
    date,
    startTime: start.time,
    endTime: end.time,
    startOccurrence: start.occurrence,
    endOccurrence: end.occurrence,
  };
  checkEndDate(reader, end.dateText ? 'endTime' : 'endDate', typed, order);
  return typed;
}

/** Reads a table that has one shift in each row. */
export function readShiftList(table: Table, resolver: ShiftResolver): ImportRow[] {
  const order = resolveTableDateOrder(table, ['date', 'endDate', 'startTime', 'endTime']);
  const timeField = hasAnyColumn(table, ['startTime']) ? 'startTime' : 'times';

  return readRows(table, (reader) => {
    const { row } = reader;
    row.values = resolver.readPerson(reader);
    const site = resolver.readSite(reader);
    const typed = readTypedPeriod(reader, order);
    const rangeText =
      reader.getText('times') || `${reader.getText('startTime')}-${reader.getText('endTime')}`;
    if (typed && mayUseTwelveHourClock(rangeText))
      reader.reportWarning(
        timeField,
        `Read as ending at ${typed.endTime} the next morning. Write am and pm if it ends the same day`,
      );
    row.values.notes = reader.readMultilineValue('notes', assignmentFields.notes);
    if (site && typed)
      resolver.addShift({ row, location: reader.locateField(timeField) }, site, typed);
  });
}
