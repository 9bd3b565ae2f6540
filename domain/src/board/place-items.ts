import type { BoardEntry, BoardRow, BoardVacancy } from '../api/board';
import type { RosterEdit } from '../roster/edits';
import { isSameAssignment } from '../shifts/assignment';
import { buildDailyPeriods, getDailyTimes } from '../shifts/daily-period';
import { addDays, type CalendarDate, countDaysBetween } from '../time/calendar';

export type BoardItem = BoardEntry | BoardVacancy;
export type BoardEdit = RosterEdit<BoardEntry>;

/** The first row of the board by person. */
export const VACANCY_ROW_ID = 'vacancies';

export interface CellAddress {
  rowIndex: number;
  date: CalendarDate;
}

/** An item with its position relative to the cell where it was picked up. */
export interface PickedItem {
  item: BoardItem;
  rowOffset: number;
  dayOffset: number;
}

export function listItems({ entries, vacancies }: BoardRow): BoardItem[] {
  return [...entries, ...vacancies].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
}

/** Without `heldCell`, positions are relative to the first item. */
export function pickItems(
  rows: BoardRow[],
  ids: readonly string[],
  heldCell?: CellAddress,
): PickedItem[] {
  const idSet = new Set(ids);
  const located = rows.flatMap(({ entries, vacancies }, rowIndex) =>
    [...entries, ...vacancies]
      .filter(({ id }) => idSet.has(id))
      .map((item) => ({ item, rowIndex, date: item.date })),
  );
  const anchor = heldCell ?? located[0];
  if (!anchor) return [];
  return located.map(({ item, rowIndex }) => ({
    item,
    rowOffset: rowIndex - anchor.rowIndex,
    dayOffset: countDaysBetween(anchor.date, item.date),
  }));
}

/** `after` gets the version and state that the server will store, so a further edit can build on it. */
function buildEdit(before: BoardEntry, after: BoardEntry | null): BoardEdit {
  return {
    id: before.id,
    version: before.version,
    isDraft: before.state === 'draft',
    before,
    after: after && {
      ...after,
      version: before.version + 1,
      state: before.state === 'draft' ? 'draft' : 'assigned',
    },
  };
}

export function removeItems(pickedItems: PickedItem[]): BoardEdit[] {
  return pickedItems.flatMap(({ item }) => (item.state === 'vacant' ? [] : buildEdit(item, null)));
}

/** A person's row sets who works the item, a site's row where. The wall-clock times stay. */
function relocateItem(item: BoardItem, row: BoardRow, date: CalendarDate): BoardEntry[] {
  const person = { userId: row.id, userName: row.name };
  if (item.state === 'vacant') {
    return row.zone === null
      ? [{ ...item, ...person, state: 'draft', notes: '', version: 1, objections: [] }]
      : [];
  }
  const owner = row.zone === null ? person : { siteId: row.id, siteName: row.name, zone: row.zone };
  const zone = row.zone ?? item.zone;
  const periods =
    date === item.date && zone === item.zone
      ? [{ startAt: item.startAt, endAt: item.endAt }]
      : buildDailyPeriods(date, getDailyTimes(item, item.zone), zone);
  return periods.map((period) => ({ ...item, ...owner, ...period, date, objections: [] }));
}

interface Placement {
  target: CellAddress;
  /** A copy is always a draft. */
  isCopy: boolean;
  createId: () => string;
}

/**
 * The edits for dropping or pasting items on a cell. A move to the vacancy row removes them all.
 * Otherwise, an item that lands on no person or site stays as it is.
 */
export function placeItems(
  rows: BoardRow[],
  pickedItems: PickedItem[],
  { target, isCopy, createId }: Placement,
): BoardEdit[] {
  if (rows[target.rowIndex]?.id === VACANCY_ROW_ID) return isCopy ? [] : removeItems(pickedItems);

  return pickedItems.flatMap(({ item, rowOffset, dayOffset }) => {
    const row = rows[target.rowIndex + rowOffset];
    if (!row || row.id === VACANCY_ROW_ID) return [];

    const movedEntry = isCopy || item.state === 'vacant' ? null : item;
    return relocateItem(item, row, addDays(target.date, dayOffset)).flatMap(
      (entry, index): BoardEdit | [] => {
        if (movedEntry && index === 0)
          return isSameAssignment(movedEntry, entry) ? [] : buildEdit(movedEntry, entry);
        const id = createId();
        const vacancyId = item.state === 'vacant' ? item.id : undefined;
        return {
          id,
          vacancyId,
          isDraft: true,
          before: null,
          after: { ...entry, id, state: 'draft', version: 1 },
        };
      },
    );
  });
}
