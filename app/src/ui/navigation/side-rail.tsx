import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBubble } from '../count-bubble';
import { Icon } from '../icon';
import { Text } from '../text';
import { RADIUS, spacing, TOUCH_TARGET, useColors } from '../theme';
import { Touchable } from '../touchable';
import { Wordmark } from '../wordmark';

import { getTabAccessibilityProps, MORE_TAB_NAME, type TabListProps } from './tab';

export function SideRail({ tabs, activeName, onSelect }: TabListProps) {
  const colors = useColors();
  const { top, left, bottom } = useSafeAreaInsets();
  const railTabs = tabs.filter((tab) => tab.name !== MORE_TAB_NAME);
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingBottom: bottom };

  return (
    <View
      style={[
        styles.rail,
        insetStyle,
        { backgroundColor: colors.masthead, borderColor: colors.mastheadRaised },
      ]}
    >
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <ScrollView role="tablist" contentContainerStyle={styles.tabs}>
        {railTabs.map((tab) => {
          const isSelected = tab.name === activeName;
          const color = isSelected ? 'onMasthead' : 'onMastheadMuted';
          return (
            <Touchable
              key={tab.name}
              {...getTabAccessibilityProps(tab, isSelected)}
              rippleColor={colors.mastheadRaised}
              onPress={() => onSelect(tab.name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.mastheadRaised }]}
            >
              <Icon glyph={tab.icon} color={color} />
              <Text variant="label" color={color} style={styles.label}>
                {tab.label}
              </Text>
              <CountBubble count={tab.count} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1 },
  wordmark: { height: 78, justifyContent: 'center', paddingHorizontal: spacing.lg },
  tabs: { width: 184, padding: spacing.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
  },
  label: { flex: 1 },
});
