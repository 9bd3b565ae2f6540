import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

const WIDE_WINDOW_WIDTH = 900;

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}

interface Placement {
  /** The button that leaves the screen. */
  exit: 'back' | 'close' | null;
  isAboveTabBar: boolean;
  isTab: boolean;
}

export const placements = {
  pushed: { exit: 'back', isAboveTabBar: false, isTab: false },
  firstInPanel: { exit: 'close', isAboveTabBar: false, isTab: false },
  tab: { exit: null, isAboveTabBar: true, isTab: true },
  tabBesideRail: { exit: null, isAboveTabBar: false, isTab: true },
  tabUnderMore: { exit: 'back', isAboveTabBar: true, isTab: true },
} satisfies Record<string, Placement>;

/** Where the navigator has put the screen, so that a screen need not know. */
export const PlacementContext = createContext<Placement>(placements.pushed);
