import { createContext } from 'react';
import type { NativePointerEvent } from 'react-native';

import type { BoardItem, CellAddress } from '@scheduling/domain/board/place-items';

interface CellHandlers {
  onPress: (address: CellAddress, item: BoardItem | null, isExtending: boolean) => void;
  onDrop: (target: CellAddress, isCopy: boolean) => void;
}

export const CellHandlersContext = createContext<CellHandlers | null>(null);

/** A touch has no modifier keys; a mouse press does. */
export function hasModifierKey({ nativeEvent }: { nativeEvent: object }): boolean {
  const { altKey, ctrlKey, metaKey, shiftKey } = nativeEvent as Partial<NativePointerEvent>;
  return [altKey, ctrlKey, metaKey, shiftKey].includes(true);
}
