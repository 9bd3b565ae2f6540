import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, useColors } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({ glyph: GlyphComponent, color = 'muted', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} />
    </View>
  );
}
