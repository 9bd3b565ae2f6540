import { StyleSheet, View } from 'react-native';

import { useDeviceTime } from '@/data/device-time';
import { Text } from '@/ui/text';
import { type CalendarDate, toDateTime } from '@scheduling/domain/time/calendar';

interface DateBlockProps {
  /** Undefined keeps the space, for a further row of the same day. */
  date: CalendarDate | undefined;
}

/** The day at the left of a shift's row. The month appears when it is not the current one. */
export function DateBlock({ date }: DateBlockProps) {
  const { today } = useDeviceTime();
  if (!date) return <View style={styles.block} />;
  const day = toDateTime(date);
  const isToday = date === today;

  return (
    <View style={styles.block}>
      <Text variant="caption" color={isToday ? 'accent' : 'muted'}>
        {isToday ? 'Today' : day.toFormat('ccc')}
      </Text>
      <Text variant="heading" color={isToday ? 'accent' : 'text'}>
        {day.day}
      </Text>
      {!day.hasSame(toDateTime(today), 'month') && (
        <Text variant="caption" color="muted">
          {day.toFormat('LLL')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { minWidth: 40, alignItems: 'center' } });
