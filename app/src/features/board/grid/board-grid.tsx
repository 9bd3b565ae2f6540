import { useState } from 'react';
import { Animated, FlatList, StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme';
import type { BoardRow, DayCover } from '@scheduling/domain/api/board';
import type { CalendarDate } from '@scheduling/domain/time/calendar';

import { DayHeader } from './day-header';
import { getDayWidth } from './geometry';
import { GridRow } from './grid-row';
import { useGridScroll } from './use-grid-scroll';

interface BoardGridProps {
  rows: BoardRow[];
  dates: CalendarDate[];
  days: DayCover[] | undefined;
  onPressDay: (date: CalendarDate) => void;
  onEndReached: () => void;
}

export function BoardGrid({ rows, dates, days, onPressDay, onEndReached }: BoardGridProps) {
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const dayWidth = getDayWidth(size.width, dates.length);
  const { scrollX, horizontalProps, verticalProps } = useGridScroll({
    rows,
    dates,
    dayWidth,
    size,
  });

  return (
    // A hidden tab measures 0, which must not discard the rows and the scroll position.
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      {size.width > 0 && (
        <Animated.ScrollView horizontal {...horizontalProps} contentContainerStyle={styles.content}>
          <View style={styles.content}>
            <DayHeader
              dates={dates}
              days={days}
              dayWidth={dayWidth}
              scrollX={scrollX}
              onPressDay={onPressDay}
            />
            <FlatList
              {...verticalProps}
              // The board's one tab stop. Arrow keys move within it.
              tabIndex={0}
              data={rows}
              keyExtractor={({ id }) => id}
              renderItem={({ item, index }) => (
                <GridRow
                  row={item}
                  rowIndex={index}
                  dates={dates}
                  dayWidth={dayWidth}
                  scrollX={scrollX}
                />
              )}
              maxToRenderPerBatch={4}
              windowSize={2}
              onEndReached={onEndReached}
              onEndReachedThreshold={0.5}
              style={styles.frame}
            />
          </View>
        </Animated.ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, content: { flexGrow: 1 } });
