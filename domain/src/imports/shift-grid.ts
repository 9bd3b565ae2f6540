import type { ImportRow } from '../api/import-report';
import { limits } from '../api/limits';

import { toText } from './cells';
import { DAY_COLUMN } from './columns';
import { parseWeekday } from './dates';
import { findDayColumnIndexes } from './day-headings';
import { getSiteKey, getSiteLabel } from './directory';
import { createDutyReader } from './grid-codes';
import { resolveGridDates } from './grid-dates';
import { TIME_OFF_ANSWER } from './questions';
import { createRowReader } from './row-reader';
import { addProblem, createImportRow } from './rows';
import type { ShiftDirectory, ShiftResolver } from './shift-resolver';
import { assertWithinLimit, hasAnyColumn, type Table, type TableRow } from './table';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'F', 'S'];

function askSite({ title, questionnaire }: Table, { sites }: ShiftDirectory) {
  const titleKey = getSiteKey(title);
  const [siteInTitle] = sites
    .filter(({ name }) => titleKey.includes(getSiteKey(name)))
    .sort((first, second) => second.name.length - first.name.length);
  const siteId = questionnaire.askQuestion({
    id: 'site',
    type: 'choice',
    text: 'Which site is this roster for?',
    options: sites.map((site) => ({ value: site.id, label: getSiteLabel(site) })),
    suggestion: siteInTitle?.id,
  });
  return sites.find(({ id }) => id === siteId);
}

/** For a row that names no known person: it may hold the weekdays, or another grid's days. */
function classifyHeadingRow(dayTexts: string[]): 'weekdays' | 'days' | undefined {
  const filledTexts = dayTexts.filter(Boolean);
  const isWeekday = (text: string) =>
    WEEKDAY_INITIALS.includes(text) || parseWeekday(text.replace('.', ''));
  if (
    filledTexts.every(isWeekday) &&
    new Set(filledTexts).size >= Math.min(dayTexts.length, WEEKDAY_INITIALS.length)
  )
    return 'weekdays';
  const dayCount = findDayColumnIndexes(filledTexts).length;
  return dayCount > 0 && dayCount === new Set(filledTexts).size ? 'days' : undefined;
}

/** Reads a person-by-day grid. It gives no rows until its site, dates and codes are known. */
export function readShiftGrid(table: Table, resolver: ShiftResolver): ImportRow[] {
  const { directory } = resolver;
  const dayColumns = table.columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ field }) => field === DAY_COLUMN);
  const commonSite = hasAnyColumn(table, ['site']) ? undefined : askSite(table, directory);
  const dates = resolveGridDates(
    table,
    dayColumns.map(({ heading }) => heading),
    directory.today,
  );
  const readDuties = createDutyReader(table.questionnaire);

  function listEntries({ rowNumber, cells }: TableRow) {
    return dayColumns.flatMap(({ heading, letter, index }, dayIndex) =>
      readDuties(toText(cells[index])).map((duty) => ({
        duty,
        date: dates?.[dayIndex],
        location: { column: heading, cell: `${letter}${rowNumber}` },
      })),
    );
  }

  let entryCount = 0;
  function readGridRow(tableRow: TableRow): ImportRow[] {
    const reader = createRowReader(table, tableRow);
    const person = resolver.readPerson(reader);
    const headingType = person.userId
      ? undefined
      : classifyHeadingRow(dayColumns.map(({ index }) => toText(tableRow.cells[index])));
    if (headingType === 'days') {
      const row = createImportRow(tableRow.rowNumber);
      addProblem(
        row,
        reader.locateField('fullName'),
        'Another grid starts here. Give each grid a sheet of its own',
      );
      return [row];
    }
    const entries = headingType === 'weekdays' ? [] : listEntries(tableRow);
    if (entries.length === 0) return [];
    entryCount += entries.length;
    assertWithinLimit(entryCount, limits.importRows, 'shifts and days off');

    const hasShifts = entries.some(({ duty }) => duty !== TIME_OFF_ANSWER);
    const site = commonSite ?? (hasShifts ? resolver.readSite(reader) : undefined);
    if (reader.row.action === 'problem') return [{ ...reader.row, values: person }];

    return entries.map(({ duty, date, location }) => {
      const row = { ...createImportRow(tableRow.rowNumber), values: { ...person } };
      if (!date) addProblem(row, location, 'That month has no such day. Check the month');
      else if (duty === TIME_OFF_ANSWER) resolver.addDayOff({ row, location }, date);
      else if (site) resolver.addShift({ row, location }, site, { date, ...duty });
      return row;
    });
  }

  const rows = table.rows.flatMap(readGridRow);
  return table.questionnaire.listQuestions().some(({ answer }) => answer === null) ? [] : rows;
}
