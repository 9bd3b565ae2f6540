import { createSessionScopedStore } from '@/data/session-scoped-store';
import type { BoardItem, CellAddress, PickedItem } from '@scheduling/domain/board/place-items';

interface SelectionState {
  cursor: CellAddress | null;
  selectedIds: string[];
  clipboard: { items: PickedItem[]; isCopy: boolean } | null;
  drag: { itemId: string; source: CellAddress; target: CellAddress } | null;
}

/** Each cell subscribes to its own part of this, so moving the cursor renders two cells, not all. */
export const useSelectionStore = createSessionScopedStore<SelectionState>({
  cursor: null,
  selectedIds: [],
  clipboard: null,
  drag: null,
});

export function isSameCell(first: CellAddress | null | undefined, second: CellAddress): boolean {
  return first?.rowIndex === second.rowIndex && first.date === second.date;
}

export function startDrag(item: BoardItem, source: CellAddress): void {
  useSelectionStore.setState({ drag: { itemId: item.id, source, target: source } });
}

/** A button that was released outside the board ends the drag at the next cell. */
export function continueDrag(target: CellAddress, isButtonDown: boolean): void {
  const { drag } = useSelectionStore.getState();
  if (drag) useSelectionStore.setState({ drag: isButtonDown ? { ...drag, target } : null });
}

export function endDrag(): void {
  useSelectionStore.setState({ drag: null });
}
