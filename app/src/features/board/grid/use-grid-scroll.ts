import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import type { BoardRow } from '@scheduling/domain/api/board';
import type { CellAddress } from '@scheduling/domain/board/place-items';
import type { CalendarDate } from '@scheduling/domain/time/calendar';

import { DAY_HEADER_HEIGHT } from './day-header';
import { getRowHeight, NAME_COLUMN_WIDTH } from './geometry';
import { useSelectionStore } from './selection-store';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface Grid {
  rows: BoardRow[];
  dates: CalendarDate[];
  dayWidth: number;
  size: { width: number; height: number };
}

function layOutRows(rows: BoardRow[]) {
  let nextOffset = 0;
  return rows.map((row, index) => {
    const layout = { index, offset: nextOffset, length: getRowHeight(row) };
    nextOffset += layout.length;
    return layout;
  });
}

/** The nearest scroll offset at which the item is in view. */
function getRevealingOffset(
  currentOffset: number,
  viewLength: number,
  { offset, length }: { offset: number; length: number },
): number {
  return Math.min(offset, Math.max(currentOffset, offset + length - viewLength));
}

/** Tracks both scroll positions, for the sticky name column and to keep the cursor in view. */
export function useGridScroll({ rows, dates, dayWidth, size }: Grid) {
  const horizontalView = useRef<ScrollView>(null);
  const verticalList = useRef<FlatList<BoardRow>>(null);
  const position = useRef({ x: 0, y: 0 });
  const [scrollX] = useState(() => new Animated.Value(0));
  const rowLayouts = useMemo(() => layOutRows(rows), [rows]);
  const getRowLayout = (index: number) => rowLayouts[index] ?? { index, offset: 0, length: 0 };

  const revealCell = useEffectEvent(({ rowIndex, date }: CellAddress) => {
    const column = { offset: dates.indexOf(date) * dayWidth, length: dayWidth };
    const x = getRevealingOffset(position.current.x, size.width - NAME_COLUMN_WIDTH, column);
    const y = getRevealingOffset(
      position.current.y,
      size.height - DAY_HEADER_HEIGHT,
      getRowLayout(rowIndex),
    );
    horizontalView.current?.scrollTo({ x, animated: false });
    verticalList.current?.scrollToOffset({ offset: y, animated: false });
  });
  useEffect(
    () =>
      useSelectionStore.subscribe(
        ({ cursor }, previous) => cursor && cursor !== previous.cursor && revealCell(cursor),
      ),
    [],
  );

  function trackHorizontalScroll({ nativeEvent }: ScrollEvent) {
    position.current.x = nativeEvent.contentOffset.x;
    scrollX.setValue(nativeEvent.contentOffset.x);
  }

  function trackVerticalScroll({ nativeEvent }: ScrollEvent) {
    position.current.y = nativeEvent.contentOffset.y;
  }

  return {
    scrollX,
    horizontalProps: {
      ref: horizontalView,
      onScroll: trackHorizontalScroll,
      scrollEventThrottle: 1,
    },
    verticalProps: {
      ref: verticalList,
      onScroll: trackVerticalScroll,
      initialNumToRender: rowLayouts.filter(
        ({ offset }) => offset < size.height - DAY_HEADER_HEIGHT,
      ).length,
      getItemLayout: (_rows: unknown, index: number) => getRowLayout(index),
    },
  };
}
