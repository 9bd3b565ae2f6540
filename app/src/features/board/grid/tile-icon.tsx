import Svg, { Path } from 'react-native-svg';

import { type ColorName, useColors } from '@/ui/theme';

const SIZE = 11;
const CIRCLE = 'M12 2a10 10 0 1 1 0 20a10 10 0 1 1 0-20';

const outlines = {
  confirmed: { d: `${CIRCLE}M8 12l3 3 5-6` },
  assigned: { d: CIRCLE, strokeDasharray: '3.5 4.35' },
  draft: { d: 'M3 21l1-5L17 3l4 4L8 20z' },
  vacant: { d: `${CIRCLE}M12 7v5M12 16v1` },
  blocked: { d: 'M8 2h8l6 6v8l-6 6H8l-6-6V8zM9 9l6 6M15 9l-6 6' },
  warned: { d: 'M12 3l10 18H2zM12 10v4M12 17v1' },
};

/** A state's icon as one path. Lucide's have up to eight elements, and a month shows hundreds. */
export function TileIcon({ name, color }: { name: keyof typeof outlines; color: ColorName }) {
  const colors = useColors();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        {...outlines[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
