import { useMemo, useState } from 'react';

import { useServices } from '@/data/services';
import { showErrorToast } from '@/ui/action-button';
import type { BoardRow } from '@scheduling/domain/api/board';
import {
  type BoardEdit,
  type CellAddress,
  type PickedItem,
  pickItems,
  placeItems,
  removeItems,
} from '@scheduling/domain/board/place-items';
import { previewEdits } from '@scheduling/domain/board/preview-edits';

import { askBeforePublishedChange, useRosterEdits } from '../../roster/use-roster-edits';

import { endDrag, isSameCell, useSelectionStore } from './selection-store';

export type BoardEdits = ReturnType<typeof useBoardEdits>;

/** Move, copy and remove on the board. Each is shown optimistically, and reverted if the server refuses. */
export function useBoardEdits(storedRows: BoardRow[]) {
  const { createUuid: createId } = useServices();
  const { saveEdits, undoLastEdit } = useRosterEdits();
  const [unsavedEdits, setUnsavedEdits] = useState<BoardEdit[]>([]);
  const rows = useMemo(() => previewEdits(storedRows, unsavedEdits), [storedRows, unsavedEdits]);

  async function commitEdits(edits: BoardEdit[]) {
    if (edits.length === 0) return;
    setUnsavedEdits((current) => [...current, ...edits]);
    useSelectionStore.setState({ selectedIds: edits.map(({ id }) => id) });
    if (await askBeforePublishedChange(edits)) await saveEdits(edits).catch(showErrorToast);
    setUnsavedEdits((current) => current.filter((edit) => !edits.includes(edit)));
  }

  function placeAt(target: CellAddress, items: PickedItem[], isCopy: boolean) {
    useSelectionStore.setState({ cursor: target });
    void commitEdits(placeItems(rows, items, { target, isCopy, createId }));
  }

  const pickSelection = () => pickItems(rows, useSelectionStore.getState().selectedIds);

  function storeSelection(isCopy: boolean) {
    const items = pickSelection();
    if (items.length > 0) useSelectionStore.setState({ clipboard: { items, isCopy } });
  }

  function pasteClipboard() {
    const { clipboard, cursor } = useSelectionStore.getState();
    if (!clipboard || !cursor) return;
    if (!clipboard.isCopy) useSelectionStore.setState({ clipboard: null });
    placeAt(cursor, clipboard.items, clipboard.isCopy);
  }

  function dropDraggedItems(target: CellAddress, isCopy: boolean) {
    const { drag, selectedIds } = useSelectionStore.getState();
    endDrag();
    if (!drag || isSameCell(drag.source, target)) return;
    const ids = selectedIds.includes(drag.itemId) ? selectedIds : [drag.itemId];
    placeAt(target, pickItems(rows, ids, drag.source), isCopy);
  }

  return {
    rows,
    dropDraggedItems,
    pasteClipboard,
    copySelection: () => storeSelection(true),
    cutSelection: () => storeSelection(false),
    removeSelection: () => void commitEdits(removeItems(pickSelection())),
    undoLastEdit: () => void undoLastEdit().catch(showErrorToast),
  };
}
