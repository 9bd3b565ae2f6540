import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';
import { RADIUS, spacing, useColors } from '../theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** The children scroll by themselves, and the dialog keeps its height as they change. */
  hasScrollableContent?: boolean;
}

/** Shown while it is mounted. Escape and Android's back button close it. */
export function Dialog({ title, onClose, hasScrollableContent, children }: DialogProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
    backgroundColor: colors.background,
    borderColor: colors.border,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.frame, frameStyle, hasScrollableContent && styles.listFrame]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {hasScrollableContent ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.scrollView}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  frame: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    overflow: 'hidden',
  },
  listFrame: { flexBasis: 640 },
  header: { paddingLeft: spacing.lg, padding: spacing.xs },
  // A ScrollView grows by default, and Yoga, unlike CSS, would stretch the frame to the full screen.
  scrollView: { flexGrow: 0 },
  body: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.lg },
});
