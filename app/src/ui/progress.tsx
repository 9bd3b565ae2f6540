import { StyleSheet, View } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.min(100, Math.round(fraction * 100));
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="xs"
    >
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="small" color="muted">
          {percent}%
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 2 } });
