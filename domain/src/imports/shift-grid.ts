import type { ImportRow } from '../api/import-report';
import { limits } from '../api/limits';

import { createDutyReader } from './grid-codes';
import { resolveGridDates } from './grid-dates';
import { classifyHeadingRow, listDayTexts, listGridDays } from './grid-layout';
import { resolveGridSites } from './grid-sites';
import { TIME_OFF_ANSWER } from './questions';
import { createRowReader } from './row-reader';
import { addProblem, createImportRow } from './rows';
import type { ShiftResolver } from './shift-resolver';
import { assertWithinLimit, hasAnyColumn, type Table, type TableRow } from './table';
import { getDateOfTime } from './times';

/** Reads a person-by-day grid. It gives no rows until its site, dates and codes are known. */
export function readShiftGrid(table: Table, resolver: ShiftResolver): ImportRow[] {
  const days = listGridDays(table.columns);
  const gridRows = table.rows.flatMap((tableRow) => {
    const reader = createRowReader(table, tableRow);
    const person = resolver.readPerson(reader);
    const headingType = person.userId ? undefined : classifyHeadingRow(days, tableRow.cells);
    return headingType === 'labels'
      ? []
      : { tableRow, reader, person, startsAnotherGrid: headingType === 'days' };
  });
  const siteByRow = hasAnyColumn(table, ['site'])
    ? undefined
    : resolveGridSites(
        table,
        gridRows.map(({ tableRow }) => tableRow),
        resolver,
      );
  const dates = resolveGridDates(
    table,
    days.map(({ heading }) => heading),
    resolver.directory.today,
  );
  const readDuties = createDutyReader(table.questionnaire);

  function listEntries({ rowNumber, cells }: TableRow) {
    return days.flatMap((day, dayIndex) =>
      listDayTexts(day, cells)
        .flatMap(readDuties)
        .map((duty) => ({
          duty,
          date: dates?.[dayIndex],
          location: { column: day.heading, cell: `${day.letter}${rowNumber}` },
        })),
    );
  }

  let entryCount = 0;
  function readGridRow({
    tableRow,
    reader,
    person,
    startsAnotherGrid,
  }: (typeof gridRows)[number]): ImportRow[] {
    if (startsAnotherGrid) {
      const row = createImportRow(tableRow.rowNumber);
      addProblem(
        row,
        reader.locateField('fullName'),
        'Another grid starts here. Give each grid a sheet of its own',
      );
      return [row];
    }
    const entries = listEntries(tableRow);
    if (entries.length === 0) return [];
    entryCount += entries.length;
    assertWithinLimit(entryCount, limits.importRows, 'shifts and days off');

    const hasShifts = entries.some(({ duty }) => duty !== TIME_OFF_ANSWER);
    const site = siteByRow?.get(tableRow) ?? (hasShifts ? resolver.readSite(reader) : undefined);
    if (reader.row.action === 'problem') return [{ ...reader.row, values: person }];

    return entries.map(({ duty, date, location }) => {
      const row = { ...createImportRow(tableRow.rowNumber), values: { ...person } };
      if (!date) addProblem(row, location, 'That month has no such day. Check the month');
      else if (duty === TIME_OFF_ANSWER) resolver.addDayOff({ row, location }, date);
      else if (site)
        resolver.addShift({ row, location }, site, {
          ...duty,
          date: getDateOfTime(date, duty.startText),
        });
      return row;
    });
  }

  const rows = gridRows.flatMap(readGridRow);
  return table.questionnaire.listQuestions().some(({ answer }) => answer === null) ? [] : rows;
}
