import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from './theme';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, fill, style, ...props }: ColumnProps) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, fill && styles.fill, style]}
      {...props}
    />
  );
}

interface RowProps extends ColumnProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: RowProps) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, { justifyContent: justify }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});
