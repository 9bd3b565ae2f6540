import type { Glyph } from '../icon';

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: Glyph;
  /** The number of things that wait there. */
  count?: number;
  /** On a phone it is reached through the "more" tab. */
  isSecondary?: boolean;
}

export const MORE_TAB_NAME = 'more';

export interface TabListProps {
  tabs: Tab[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

export function getTabAccessibilityLabel({ label, count }: Tab): string {
  return count ? `${label}, ${count} waiting` : label;
}
