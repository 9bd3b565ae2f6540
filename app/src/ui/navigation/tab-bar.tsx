import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBubble } from '../count-bubble';
import { Icon } from '../icon';
import { Text } from '../text';
import { DISPLAY_FONT, spacing, useColors } from '../theme';
import { Touchable } from '../touchable';

import { getTabAccessibilityProps, MORE_TAB_NAME, type TabListProps } from './tab';

export function TabBar({ tabs, activeName, onSelect }: TabListProps) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const primaryTabs = tabs.filter((tab) => !tab.isSecondary);
  const selectedName = primaryTabs.some((tab) => tab.name === activeName)
    ? activeName
    : MORE_TAB_NAME;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: bottom },
      ]}
    >
      {primaryTabs.map((tab) => {
        const isSelected = tab.name === selectedName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={tab.name}
            {...getTabAccessibilityProps(tab, isSelected)}
            onPress={() => onSelect(tab.name)}
            style={[styles.tab, { borderColor: isSelected ? colors.accent : 'transparent' }]}
          >
            <Icon glyph={tab.icon} color={color} size={22} />
            <Text color={color} isCentered maxFontSizeMultiplier={1.2} style={styles.label}>
              {tab.label}
            </Text>
            <View style={styles.count}>
              <CountBubble count={tab.count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    maxWidth: 140,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderTopWidth: 2,
    marginTop: -1,
  },
  label: { fontFamily: DISPLAY_FONT, fontSize: 13, lineHeight: 16 },
  count: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
});
