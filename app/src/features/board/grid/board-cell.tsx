import { memo, use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { BoardItem, CellAddress } from '@scheduling/domain/board/place-items';
import { getWeekday, toDayNumber } from '@scheduling/domain/time/day-number';

import { BoardTile } from './board-tile';
import { CellHandlersContext, hasModifierKey } from './cell-handlers';
import { hasRoomForNames, TILE_GAP } from './geometry';
import { continueDrag, endDrag, isSameCell, startDrag, useSelectionStore } from './selection-store';

interface BoardCellProps extends CellAddress {
  width: number;
  items: BoardItem[] | undefined;
  isSiteRow: boolean;
  hasTimeOff: boolean;
}

/** A row regroups its items on each edit, so `items` is compared by its elements. */
function arePropsEqual(
  { items, ...props }: BoardCellProps,
  { items: nextItems, ...nextProps }: BoardCellProps,
): boolean {
  return shallow(props, nextProps) && shallow(items, nextItems);
}

export const BoardCell = memo(function BoardCell({
  rowIndex,
  date,
  width,
  items,
  isSiteRow,
  hasTimeOff,
}: BoardCellProps) {
  const colors = useColors();
  const handlers = use(CellHandlersContext);
  const address = { rowIndex, date };
  const isMarked = useSelectionStore(({ cursor, drag }) =>
    isSameCell(drag?.target ?? cursor, address),
  );
  const isWeekend = getWeekday(toDayNumber(date)) > 5;

  return (
    <Pressable
      // Otherwise a screen reader could not reach the tiles inside.
      accessible={false}
      tabIndex={-1}
      onPress={(event) => handlers?.onPress(address, null, hasModifierKey(event))}
      onPointerEnter={({ nativeEvent }) => continueDrag(address, nativeEvent.buttons === 1)}
      onPointerUp={(event) => handlers?.onDrop(address, hasModifierKey(event))}
      onPointerCancel={endDrag}
      style={[
        styles.cell,
        { width, borderColor: isMarked ? colors.accent : 'transparent' },
        isWeekend && { backgroundColor: colors.background },
        hasTimeOff && { backgroundColor: colors.mutedTint },
        isMarked && { backgroundColor: colors.accentTint },
      ]}
    >
      {items?.map((item) => (
        <BoardTile
          key={item.id}
          item={item}
          isSiteRow={isSiteRow}
          isRoomy={hasRoomForNames(width)}
          onPointerDown={() => startDrag(item, address)}
          onPress={(event) => handlers?.onPress(address, item, hasModifierKey(event))}
        />
      ))}
      {hasTimeOff && !items && (
        <Text variant="caption" color="muted" isCentered style={styles.timeOff}>
          {hasRoomForNames(width) ? 'Time off' : 'Off'}
        </Text>
      )}
    </Pressable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  cell: { gap: TILE_GAP, paddingVertical: TILE_GAP, borderWidth: 1 },
  timeOff: { marginVertical: 'auto' },
});
