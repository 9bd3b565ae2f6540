import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { spacing } from './theme';

interface EmptyStateProps extends PropsWithChildren {
  icon: Glyph;
  title: string;
  message?: string;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <Icon glyph={icon} size={32} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" isCentered>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', maxWidth: 420, padding: spacing.xl },
});
