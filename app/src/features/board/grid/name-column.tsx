import type { PropsWithChildren } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { spacing, useColors } from '@/ui/theme';

import { NAME_COLUMN_WIDTH } from './geometry';

/** A row's first cell. It moves with the scroll position, so it stays in view. */
export function NameColumn({ scrollX, children }: PropsWithChildren<{ scrollX: Animated.Value }>) {
  const colors = useColors();
  return (
    <Animated.View
      style={[
        styles.column,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          transform: [{ translateX: scrollX }],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    zIndex: 1,
    width: NAME_COLUMN_WIDTH,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
  },
});
