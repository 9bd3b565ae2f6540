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

export function getTabAccessibilityProps({ label, count }: Tab, isSelected: boolean) {
  return {
    role: 'tab',
    'aria-label': count ? `${label}, ${count} waiting` : label,
    'aria-selected': isSelected,
  } as const;
}
