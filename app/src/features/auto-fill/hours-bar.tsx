import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing, useColors } from '@/ui/theme';
import type { AutoFillSummary } from '@scheduling/domain/api/auto-fill';
import { formatHours } from '@scheduling/domain/shifts/period';

type PersonHours = AutoFillSummary['people'][number];

export const getTotalHours = ({ earlierHours, addedHours }: PersonHours) =>
  earlierHours + addedHours;

/** One bar of the chart. `fullHours` is the value at which a bar takes the whole width. */
export function HoursBar({ person, fullHours }: { person: PersonHours; fullHours: number }) {
  const colors = useColors();
  const toWidth = (hours: number) => `${(100 * hours) / Math.max(fullHours, 1)}%` as const;
  return (
    <Column gap="xs" style={styles.row}>
      <Row justify="space-between">
        <Text variant="label">{person.fullName}</Text>
        <Text variant="small" color="muted">
          {formatHours(getTotalHours(person))} (+{formatHours(person.addedHours)})
        </Text>
      </Row>
      <View style={styles.bar}>
        <View style={{ width: toWidth(person.earlierHours), backgroundColor: colors.outline }} />
        <View style={{ width: toWidth(person.addedHours), backgroundColor: colors.accent }} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bar: { flexDirection: 'row', height: 8 },
});
