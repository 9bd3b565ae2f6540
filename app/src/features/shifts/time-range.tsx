import { StyleSheet } from 'react-native';

import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import {
  endsOnLaterDay,
  formatHours,
  formatTimeRange,
  getDurationHours,
  type Period,
} from '@scheduling/domain/shifts/period';

interface TimeRangeProps {
  shift: Period & { state?: string };
  zone: string;
  zoneLabel?: string;
  variant?: 'display' | 'heading';
}

/** "18:00–02:00 +1 8 h" */
export function TimeRange({ shift, zone, zoneLabel, variant = 'heading' }: TimeRangeProps) {
  const isCancelled = shift.state === 'cancelled';
  return (
    <Row align="baseline" wrap style={styles.row}>
      {/* Already large, and a time that wraps between its digits is misread. */}
      <Text
        variant={variant}
        color={isCancelled ? 'muted' : 'text'}
        isStruck={isCancelled}
        maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      >
        {formatTimeRange(shift, zone)}
      </Text>
      {endsOnLaterDay(shift, zone) && (
        <Text variant="label" color="muted">
          {variant === 'display' ? '+1 day' : '+1'}
        </Text>
      )}
      <Text variant="small" color="muted">
        {formatHours(getDurationHours(shift))}
      </Text>
      {zoneLabel ? (
        <Text variant="small" color="muted">
          {zoneLabel}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
