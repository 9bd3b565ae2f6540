import type { BoardRow } from '@scheduling/domain/api/board';
import { groupBy } from '@scheduling/domain/collections/group-by';

export const NAME_COLUMN_WIDTH = 168;
export const TILE_HEIGHT = 38;
export const TILE_GAP = 3;

const MIN_DAY_WIDTH = 34;
const MIN_DAY_WIDTH_IN_WEEK = 104;
const SCROLLBAR_WIDTH = 16;

export function getDayWidth(boardWidth: number, dayCount: number): number {
  const fittingWidth = Math.floor((boardWidth - NAME_COLUMN_WIDTH - SCROLLBAR_WIDTH) / dayCount);
  return Math.max(fittingWidth, dayCount > 7 ? MIN_DAY_WIDTH : MIN_DAY_WIDTH_IN_WEEK);
}

export function hasRoomForNames(dayWidth: number): boolean {
  return dayWidth >= MIN_DAY_WIDTH_IN_WEEK;
}

export function getRowHeight({ entries, vacancies }: BoardRow): number {
  const cells = groupBy([...entries, ...vacancies], ({ date }) => date).values();
  const tileCount = Math.max(1, ...Array.from(cells, (items) => items.length));
  return tileCount * (TILE_HEIGHT + TILE_GAP) + 2 * TILE_GAP + 1;
}
