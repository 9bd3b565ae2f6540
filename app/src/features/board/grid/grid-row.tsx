import { memo } from 'react';
import { type Animated, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { BoardRow } from '@scheduling/domain/api/board';
import { listItems, VACANCY_ROW_ID } from '@scheduling/domain/board/place-items';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { formatHours, getDurationHours } from '@scheduling/domain/shifts/period';
import type { CalendarDate } from '@scheduling/domain/time/calendar';

import { BoardCell } from './board-cell';
import { getRowHeight } from './geometry';
import { NameColumn } from './name-column';

interface GridRowProps {
  row: BoardRow;
  rowIndex: number;
  dates: CalendarDate[];
  dayWidth: number;
  scrollX: Animated.Value;
}

function describeRow({ id, active, entries }: BoardRow): string {
  if (id === VACANCY_ROW_ID) return 'Drag onto a person';
  const hours = formatHours(entries.reduce((total, entry) => total + getDurationHours(entry), 0));
  return active ? hours : `${hours} · Disabled`;
}

export const GridRow = memo(function GridRow({
  row,
  rowIndex,
  dates,
  dayWidth,
  scrollX,
}: GridRowProps) {
  const colors = useColors();
  const itemsByDate = groupBy(listItems(row), ({ date }) => date);
  const mayHideVacancies = row.id === VACANCY_ROW_ID && row.vacancies.length > itemsByDate.size;

  return (
    <View
      role="group"
      aria-label={row.name}
      style={[styles.row, { height: getRowHeight(row), borderColor: colors.border }]}
    >
      <NameColumn scrollX={scrollX}>
        <Text variant="label" numberOfLines={1}>
          {row.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {describeRow(row)}
        </Text>
        {mayHideVacancies && (
          <Text variant="small" color="muted" numberOfLines={1}>
            Click a date for all
          </Text>
        )}
      </NameColumn>
      {dates.map((date) => (
        <BoardCell
          key={date}
          rowIndex={rowIndex}
          date={date}
          width={dayWidth}
          items={itemsByDate.get(date)}
          isSiteRow={row.zone !== null}
          hasTimeOff={row.timeOff.some(
            ({ fromDate, untilDate }) => fromDate <= date && date <= untilDate,
          )}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, userSelect: 'none' },
});
