import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { spacing, useColors } from './theme';

const MAX_SHOWN_COUNT = 99;

/** Hidden from screen readers: the control that it decorates says the count in its label. */
export function CountBubble({ count }: { count: number | undefined }) {
  const colors = useColors();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.bubble, { backgroundColor: colors.accent }]}>
      <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 9,
  },
});
