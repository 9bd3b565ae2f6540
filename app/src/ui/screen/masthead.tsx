import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { goBack } from '../navigation/navigate';
import { PlacementContext } from '../navigation/placement';
import { Text } from '../text';
import { spacing, useColors } from '../theme';

import { useContentStyle } from './content-width';

export interface MastheadProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Rendered under the title, on the masthead's background. */
  toolbar?: ReactNode;
}

const exitButtons = {
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close panel' },
};

export function Masthead({ title, subtitle, actions, toolbar }: MastheadProps) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const { exit } = use(PlacementContext);

  return (
    <View
      style={{
        backgroundColor: colors.masthead,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <Column style={[contentStyle, styles.content]}>
        <Row wrap justify="flex-end" style={styles.titleRow}>
          {exit && (
            <View style={styles.exitButton}>
              <IconButton {...exitButtons[exit]} color="onMasthead" onPress={goBack} />
            </View>
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="title"
              color="onMasthead"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="onMastheadMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </Row>
        {toolbar}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  titleRow: { minHeight: 54, alignContent: 'center' },
  exitButton: { marginLeft: -spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
