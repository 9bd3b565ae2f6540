import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from './theme';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** Anything tappable, with the platform's pressed and hovered feedback. */
export function Touchable({ children, ...props }: TouchableProps) {
  // Paper's default colour derives from the text colour, and is invisible on the masthead.
  const { pressed } = useColors();
  return (
    <TouchableRipple role="button" borderless rippleColor={pressed} {...props}>
      {/* On a phone, Paper accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
