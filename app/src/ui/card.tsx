import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, spacing, useColors } from './theme';

export function Card({ isFlush, children }: PropsWithChildren<{ isFlush?: boolean }>) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        !isFlush && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

/** A short list of rows, divided by hairlines. Use `QueryList` for one that can grow. */
export function RowGroup({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <Card isFlush>
      <View style={styles.rows}>
        {Children.map(
          children,
          (row) =>
            row && <View style={[styles.dividedRow, { borderColor: colors.border }]}>{row}</View>,
        )}
      </View>
    </Card>
  );
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Column role="region" aria-label={title} gap="sm">
      <Row justify="space-between" wrap>
        <Text role="heading" aria-level={2} variant="overline" color="muted">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  // Hides the first row's divider under the card's border.
  rows: { marginTop: -1 },
  dividedRow: { borderTopWidth: 1 },
});
