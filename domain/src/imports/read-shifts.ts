import { DAY_COLUMN, PERSON_FIELDS } from './columns';
import { buildPreview, type ImportSource } from './preview';
import { readShiftGrid } from './shift-grid';
import { readShiftList } from './shift-list';
import { createShiftResolver, type ImportedRoster, type ShiftDirectory } from './shift-resolver';
import type { Table } from './table';

const isGrid = (table: Table) => table.columnIndexByField.has(DAY_COLUMN);

/** Reads a list or a grid. Each row's action is settled once `roster` has met the stored plan. */
export function readShifts(source: ImportSource, directory: ShiftDirectory) {
  const roster: ImportedRoster = { shifts: [], daysOff: [] };
  const preview = buildPreview('shifts', source, {
    listRequiredFields: (table) =>
      isGrid(table)
        ? [PERSON_FIELDS]
        : [PERSON_FIELDS, ['site'], ['startTime', 'times'], ['endTime', 'times']],
    readTable(table) {
      const resolver = createShiftResolver(directory, table.questionnaire, roster);
      return isGrid(table) ? readShiftGrid(table, resolver) : readShiftList(table, resolver);
    },
  });
  if (directory.sites.length === 0)
    preview.problems.push('There are no sites yet. Import sites first.');
  return { preview, roster };
}
