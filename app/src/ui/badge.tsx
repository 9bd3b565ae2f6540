import { StyleSheet } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { spacing, type Tone, useColors } from './theme';

export interface BadgeProps {
  tone: Tone;
  icon: Glyph;
  label: string;
}

/** A state. The icon and the word are required, so that colour is never the only signal. */
export function Badge({ tone, icon, label }: BadgeProps) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon glyph={icon} color={tone} size={15} />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: 4 },
});
