import type { PropsWithChildren, ReactNode } from 'react';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../layout';
import { PlacementContext } from '../navigation/placement';
import { spacing, useColors } from '../theme';

import { useContentStyle } from './content-width';
import { Masthead, type MastheadProps } from './masthead';

/** The frame of every screen. It keeps its children clear of the system bars and the keyboard. */
export function Screen({ children, ...masthead }: PropsWithChildren<MastheadProps>) {
  const colors = useColors();
  const { left, right, bottom } = useSafeAreaInsets();
  const { isAboveTabBar } = use(PlacementContext);
  const marginBottom = isAboveTabBar ? 0 : bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so its inset would leave a gap.
      keyboardVerticalOffset={-marginBottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <Masthead {...masthead} />
      <View style={[styles.fill, { marginLeft: left, marginRight: right, marginBottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Pins the screen's main action under its scrolling body, within reach of a thumb. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const colors = useColors();
  const contentStyle = useContentStyle();
  return (
    <View style={[styles.footer, { borderColor: colors.border }]}>
      <Column gap="sm" style={contentStyle}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1 },
});
