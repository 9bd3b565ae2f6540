import { useSelectionStore } from './selection-store';
import type { BoardCursor } from './use-board-cursor';
import type { BoardEdits } from './use-board-edits';

const stepsByArrow = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
} as const;

export function buildShortcuts(cursor: BoardCursor, edits: BoardEdits): Record<string, () => void> {
  const shortcuts: Record<string, () => void> = {
    Enter: cursor.openAtCursor,
    ' ': cursor.selectNextItem,
    Escape: () => useSelectionStore.setState({ selectedIds: [], clipboard: null, drag: null }),
    Delete: edits.removeSelection,
    Backspace: edits.removeSelection,
    'Control+c': edits.copySelection,
    'Control+x': edits.cutSelection,
    'Control+v': edits.pasteClipboard,
    'Control+z': edits.undoLastEdit,
  };
  for (const [arrow, [rowStep, dayStep]] of Object.entries(stepsByArrow)) {
    shortcuts[arrow] = () => cursor.moveCursor(rowStep, dayStep, false);
    shortcuts[`Shift+${arrow}`] = () => cursor.moveCursor(rowStep, dayStep, true);
  }
  return shortcuts;
}
