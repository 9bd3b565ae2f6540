import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, spacing, type Tone, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const iconByTone: Record<Tone, Glyph> = {
  muted: Info,
  accent: Info,
  positive: CircleCheck,
  caution: TriangleAlert,
  critical: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: Glyph;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ tone, message, icon = iconByTone[tone], action }: NoticeProps) {
  const colors = useColors();
  useAnnouncement(tone === 'critical' ? message : undefined);
  return (
    <Row
      gap="none"
      justify="flex-end"
      wrap
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row
        role={tone === 'critical' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.message}
      >
        <Icon glyph={icon} color={tone} />
        <Text variant="small" style={styles.text}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={() => void action.onPress()} style={styles.action}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 190, padding: spacing.md },
  // Browsers would otherwise not break a word that is wider than the space beside the icon.
  text: { minWidth: 0 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
  },
});
