import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOnline } from '@/data/connection-store';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { type ColorName, RADIUS, spacing, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

interface Appearance {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const appearances = {
  primary: { content: 'onAccent', background: 'accent' },
  secondary: { content: 'accent', background: 'surface', border: 'outline' },
  plain: { content: 'accent' },
  danger: { content: 'critical', background: 'surface', border: 'critical' },
  masthead: { content: 'onMasthead', background: 'mastheadRaised' },
} satisfies Record<string, Appearance>;

const disabledAppearance: Appearance = { content: 'muted', background: 'mutedTint' };

/** An estimate: a title with its margins takes about 250 px, and a character 8. */
const fitsBesideTitle = (label: string, windowWidth: number) =>
  250 + 8 * label.length <= windowWidth;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof appearances;
  icon?: Glyph;
  /** Tells a screen reader which of several buttons with the same label this is. */
  accessibilityLabel?: string;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibilityLabel,
  isPending = false,
  isDisabled = false,
  fill,
}: ButtonProps) {
  const colors = useColors();
  const appearance: Appearance =
    isDisabled && !isPending ? disabledAppearance : appearances[variant];
  const { content, background, border } = appearance;
  const { width, fontScale } = useWindowDimensions();
  const isIconOnly =
    variant === 'masthead' && icon !== undefined && !fitsBesideTitle(label, width / fontScale);
  const colorStyle = {
    backgroundColor: background && colors[background],
    borderColor: border ? colors[border] : 'transparent',
  };

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => void onPress()}
      style={[styles.button, colorStyle, fill && styles.fill]}
    >
      {isPending && (
        <ActivityIndicator
          aria-hidden
          color={colors[content]}
          style={!icon && StyleSheet.absoluteFill}
        />
      )}
      {!isPending && icon && <Icon glyph={icon} color={content} />}
      {!isIconOnly && (
        <Text
          variant="strong"
          color={content}
          isCentered
          style={isPending && !icon && styles.hiddenLabel}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A button that needs the server. Writes are never queued, so it is disabled while offline. */
export function OnlineButton({ isDisabled = false, ...props }: ButtonProps) {
  const isOnline = useIsOnline();
  return <Button {...props} isDisabled={isDisabled || !isOnline} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  fill: { flexGrow: 1 },
  // Keeps its width under the spinner, so that nothing moves under the thumb.
  hiddenLabel: { opacity: 0 },
});
