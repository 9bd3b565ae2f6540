import { useEffect } from 'react';

import { toggleItem } from '@/ui/form/multi-choice-field';
import { useOpenDetail } from '@/ui/navigation/navigate';
import type { BoardRow } from '@scheduling/domain/api/board';
import {
  type BoardItem,
  type CellAddress,
  listItems,
  VACANCY_ROW_ID,
} from '@scheduling/domain/board/place-items';
import { type CalendarDate, getDayRange } from '@scheduling/domain/time/calendar';

import { useCompanyZone } from '../../company/use-company';
import { useBoardView } from '../board-view';
import { getItemHref } from '../item-state';

import { isSameCell, useSelectionStore } from './selection-store';

export type BoardCursor = ReturnType<typeof useBoardCursor>;

/** Selecting and opening on the board. A first press selects, and a second one opens. */
export function useBoardCursor(rows: BoardRow[], dates: CalendarDate[]) {
  const openDetail = useOpenDetail();
  const zone = useCompanyZone();
  const { by, search, site } = useBoardView();

  // In another view, the cursor's address would be a hidden day or somebody else's row.
  useEffect(() => {
    useSelectionStore.setState({ cursor: null, selectedIds: [] });
  }, [by, search, site?.id, dates]);

  function listCellItems({ rowIndex, date }: CellAddress): BoardItem[] {
    const row = rows[rowIndex];
    return row ? listItems(row).filter((item) => item.date === date) : [];
  }

  function openVacancies(date: CalendarDate) {
    openDetail({
      pathname: '/manage/vacancies',
      params: { ...getDayRange(date, zone), ...(site && { siteId: site.id }) },
    });
  }

  function openAtCursor() {
    const { cursor, selectedIds } = useSelectionStore.getState();
    const row = cursor && rows[cursor.rowIndex];
    if (!row) return;
    const item = listCellItems(cursor).find(({ id }) => selectedIds.includes(id));
    const owner =
      row.zone === null ? `userId=${row.id}&siteId=${site?.id ?? ''}` : `siteId=${row.id}`;
    if (item) openDetail(getItemHref(item));
    else if (row.id === VACANCY_ROW_ID) openVacancies(cursor.date);
    else openDetail(`/manage/draft/new?date=${cursor.date}&${owner}`);
  }

  function pressCell(address: CellAddress, item: BoardItem | null, isExtending: boolean) {
    const { cursor, selectedIds } = useSelectionStore.getState();
    const pressedIds = item ? [item.id] : [];
    if (isExtending)
      useSelectionStore.setState({
        cursor: address,
        selectedIds: item ? toggleItem(selectedIds, item.id) : selectedIds,
      });
    else if (isSameCell(cursor, address) && selectedIds.join() === pressedIds.join())
      openAtCursor();
    else useSelectionStore.setState({ cursor: address, selectedIds: pressedIds });
  }

  function moveCursor(rowStep: number, dayStep: number, isExtending: boolean) {
    const { cursor, selectedIds } = useSelectionStore.getState();
    const dayIndex = cursor ? dates.indexOf(cursor.date) : -1;
    const isOnBoard = cursor !== null && dayIndex >= 0 && cursor.rowIndex < rows.length;
    const rowIndex = isOnBoard ? cursor.rowIndex + rowStep : 0;
    const date = dates[isOnBoard ? dayIndex + dayStep : 0];
    if (!date || !rows[rowIndex]) return;
    const cellIds = listCellItems({ rowIndex, date }).map(({ id }) => id);
    useSelectionStore.setState({
      cursor: { rowIndex, date },
      selectedIds: isExtending ? [...new Set([...selectedIds, ...cellIds])] : cellIds,
    });
  }

  /** The arrows select a whole cell. This steps through its items. */
  function selectNextItem() {
    const { cursor, selectedIds } = useSelectionStore.getState();
    const cellIds = cursor ? listCellItems(cursor).map(({ id }) => id) : [];
    const index = selectedIds.length === 1 ? cellIds.findIndex((id) => id === selectedIds[0]) : -1;
    const nextId = cellIds[index + 1] ?? cellIds[0];
    if (nextId) useSelectionStore.setState({ selectedIds: [nextId] });
  }

  return { pressCell, moveCursor, selectNextItem, openAtCursor, openVacancies };
}
