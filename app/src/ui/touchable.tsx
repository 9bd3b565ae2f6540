import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** Anything tappable, with the platform's pressed and hovered feedback. */
export function Touchable({ children, ...props }: TouchableProps) {
  return (
    <TouchableRipple role="button" borderless {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
