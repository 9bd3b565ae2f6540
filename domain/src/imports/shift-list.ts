import type { ImportRow } from '../api/import-report';
import { assignmentFields } from '../api/shifts';
import { MAX_SHIFT_HOURS } from '../shifts/period';
import type { TypedPeriod } from '../shifts/typed-period';
import { type CalendarDate, countDaysBetween } from '../time/calendar';
import { formatDate } from '../time/format';

import { type DateOrder, parseDates } from './dates';
import { readDate, resolveTableDateOrder } from './field-readers';
import { UNANSWERED_PROBLEM } from './questions';
import { readRows, type RowReader } from './row-reader';
import { createTimesResolver, readTimes } from './shift-list-times';
import type { ShiftResolver } from './shift-resolver';
import { hasAnyColumn, type Table } from './table';
import { getDateOfTime, type TimeCell } from './times';

function readStartDate(
  reader: RowReader,
  start: TimeCell | undefined,
  order?: DateOrder,
): CalendarDate | undefined {
  const field = start?.dateText && !reader.getText('date') ? 'startTime' : 'date';
  const date = readDate(reader, field, order);
  if (!start) return undefined;
  if (!date) {
    reader.reportProblem(field, 'Required');
    return undefined;
  }
  const [dateInStart = date] = start.dateText ? parseDates(start.dateText, order) : [];
  if (dateInStart !== date)
    reader.reportProblem(
      'date',
      `The start is on ${formatDate(dateInStart)}. Correct one of the two`,
    );
  return getDateOfTime(date, start.timeText);
}

/** An end date adds nothing to the times, but one that contradicts them must not be passed over. */
function checkEndDate(reader: RowReader, end: TimeCell, typed: TypedPeriod, order?: DateOrder) {
  const field = end.dateText ? 'endTime' : 'endDate';
  const endDate = readDate(reader, field, order);
  const expectedDayCount = typed.endTime <= typed.startTime ? 1 : 0;
  if (
    endDate &&
    countDaysBetween(typed.date, getDateOfTime(endDate, end.timeText)) !== expectedDayCount
  )
    reader.reportProblem(
      field,
      `The end must be after the start, by at most ${MAX_SHIFT_HOURS} hours`,
    );
}

/** Reads a table that has one shift in each row. */
export function readShiftList(table: Table, resolver: ShiftResolver): ImportRow[] {
  const order = resolveTableDateOrder(table, ['date', 'endDate', 'startTime', 'endTime']);
  const timeField = hasAnyColumn(table, ['startTime']) ? 'startTime' : 'times';
  const resolveTimes = createTimesResolver(table);

  function readTypedPeriod(reader: RowReader): TypedPeriod | undefined {
    const [start, end] = readTimes(reader);
    const date = readStartDate(reader, start, order);
    if (!start || !end) return undefined;
    const times = resolveTimes(start, end);
    if (!times) reader.reportProblem(timeField, UNANSWERED_PROBLEM);
    if (!date || !times) return undefined;

    const typed = {
      date,
      ...times,
      startOccurrence: start.occurrence,
      endOccurrence: end.occurrence,
    };
    checkEndDate(reader, end, typed, order);
    return typed;
  }

  return readRows(table, (reader) => {
    const { row } = reader;
    row.values = resolver.readPerson(reader);
    const site = resolver.readSite(reader);
    const typed = readTypedPeriod(reader);
    row.values.notes = reader.readMultilineValue('notes', assignmentFields.notes);
    if (site && typed)
      resolver.addShift({ row, location: reader.locateField(timeField) }, site, typed);
  });
}
