import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import type { ColorName } from './theme';

interface StepperProps extends PropsWithChildren {
  /** What one step is, such as "month". */
  unit: string;
  onStep: (direction: -1 | 1) => void;
  color?: ColorName;
}

/** Previous and next arrows around the current period. */
export function Stepper({ unit, onStep, color, children }: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        color={color}
        onPress={() => onStep(-1)}
      />
      {children ? <Column fill>{children}</Column> : null}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        color={color}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
