import { StyleSheet, View } from 'react-native';

import { useDeviceTime } from '@/data/device-time';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { Period } from '@scheduling/domain/shifts/period';
import {
  countDaysBetween,
  getCalendarDate,
  type Instant,
  toDateTime,
} from '@scheduling/domain/time/calendar';

const TICK_HOURS = [0, 6, 12, 18, 24];

/** Midnight to midnight for a day shift, noon to noon for a night, otherwise from the start. */
function getFirstHour(startHour: number, endHour: number): number {
  if (endHour <= 24) return 0;
  return startHour >= 12 && endHour <= 36 ? 12 : Math.floor(startHour);
}

/** Draws where a shift lies in 24 hours, and where now is. It repeats what the text says. */
export function DayStrip({ period, zone }: { period: Period; zone: string }) {
  const colors = useColors();
  const { now } = useDeviceTime();
  const startDate = getCalendarDate(period.startAt, zone);

  function getHoursSinceMidnight(instant: Instant): number {
    const { hour, minute } = toDateTime(instant, zone);
    return countDaysBetween(startDate, getCalendarDate(instant, zone)) * 24 + hour + minute / 60;
  }

  const startHour = getHoursSinceMidnight(period.startAt);
  const endHour = getHoursSinceMidnight(period.endAt);
  const firstHour = getFirstHour(startHour, endHour);
  const nowOffset = getHoursSinceMidnight(now.toISOString()) - firstHour;
  const toWidth = (hours: number) => `${(hours / 24) * 100}%` as const;

  return (
    <Column aria-hidden gap="xs">
      <View>
        <View style={[styles.track, { backgroundColor: colors.mutedTint }]}>
          <View
            style={[
              styles.span,
              {
                left: toWidth(startHour - firstHour),
                width: toWidth(endHour - startHour),
                backgroundColor: colors.accent,
              },
            ]}
          />
        </View>
        {nowOffset >= 0 && nowOffset <= 24 && (
          <View
            style={[styles.nowMarker, { left: toWidth(nowOffset), backgroundColor: colors.text }]}
          />
        )}
      </View>
      <Row justify="space-between">
        {TICK_HOURS.map((hours) => (
          <Text key={hours} variant="caption" color="muted">
            {String((firstHour + hours) % 24).padStart(2, '0')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 2, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0 },
  nowMarker: { position: 'absolute', top: -4, bottom: -4, width: 2 },
});
