import { Stack } from 'expo-router';
import { type ComponentProps, useState } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';

import { useColors } from '../theme';

import { PlacementContext, placements, useIsWideWindow } from './placement';

type StackLayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];

const MIN_TABLET_EDGE = 600;

interface SplitStackProps {
  /** The routes whose panel takes most of the window. */
  wideRouteNames?: string[];
}

/** A stack on a phone. In a wide window its first screen stays, and the others open beside it. */
export function SplitStack({ wideRouteNames }: SplitStackProps) {
  // Chosen once: switching remounts every screen, which would lose the tab and any typed input.
  const [usesPanes] = useState(canWindowBeWide);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      layout={
        usesPanes ? (props) => <Panes {...props} wideRouteNames={wideRouteNames} /> : undefined
      }
    />
  );
}

function canWindowBeWide(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'web' || Math.min(width, height) >= MIN_TABLET_EDGE;
}

function Panes({ state, descriptors, wideRouteNames = [] }: StackLayoutProps & SplitStackProps) {
  const colors = useColors();
  const [mainRoute, ...panelRoutes] = state.routes;
  const isMainCovered = !useIsWideWindow() && panelRoutes.length > 0;

  return (
    <View style={styles.panes}>
      <View role="main" style={[styles.main, isMainCovered && styles.covered]}>
        {mainRoute && descriptors[mainRoute.key]?.render()}
      </View>
      {panelRoutes.map((route, index) => (
        <View
          key={route.key}
          role={isMainCovered ? 'main' : 'complementary'}
          style={[
            styles.panel,
            { borderColor: colors.border },
            wideRouteNames.includes(route.name) && styles.widePanel,
            isMainCovered && styles.fullPanel,
            route !== panelRoutes.at(-1) && styles.covered,
          ]}
        >
          <PlacementContext
            value={index === 0 && !isMainCovered ? placements.firstInPanel : placements.pushed}
          >
            {descriptors[route.key]?.render()}
          </PlacementContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  panel: { width: '36%', minWidth: 360, maxWidth: 540, borderLeftWidth: 1 },
  widePanel: { width: '56%', maxWidth: '56%' },
  fullPanel: { width: '100%', minWidth: 0, maxWidth: '100%', borderLeftWidth: 0 },
  covered: { display: 'none' },
});
