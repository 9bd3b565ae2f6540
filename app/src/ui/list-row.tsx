import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { spacing, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

const HasActionsContext = createContext(false);

export interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Rendered at the right, and moves under the text when the row is narrow. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
  isSelected,
}: ListRowProps) {
  const colors = useColors();
  const hasActions = use(HasActionsContext);
  const content = (
    <>
      {icon && <Icon glyph={icon} />}
      {leading}
      <Row fill wrap gap="sm">
        <Column gap="none" style={styles.text}>
          {typeof title === 'string' ? <Text variant="strong">{title}</Text> : title}
          {subtitle ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {trailing}
      </Row>
    </>
  );

  const rowStyle = [styles.row, hasActions && styles.narrowEndPadding];
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[rowStyle, isSelected && { backgroundColor: colors.accentTint }]}
    >
      {content}
      {!hasActions && !trailing && <Icon glyph={ChevronRight} size={18} />}
    </Touchable>
  );
}

/** Puts buttons beside a row and not inside it: screen readers cannot reach nested controls. */
export function RowWithActions({ actions, children }: PropsWithChildren<{ actions: ReactNode }>) {
  return (
    <Row gap="none" justify="flex-end" wrap>
      <View style={styles.rowBesideActions}>
        <HasActionsContext value>{children}</HasActionsContext>
      </View>
      <Row wrap style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 146 },
  rowBesideActions: { flexGrow: 1, flexShrink: 1, flexBasis: 176 },
  narrowEndPadding: { paddingRight: spacing.sm },
  actions: { paddingRight: spacing.md, paddingVertical: spacing.sm },
});
