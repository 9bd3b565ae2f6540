import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { RADIUS, spacing, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

export function Checkbox({
  label,
  isChecked,
  onPress,
}: {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        color={isChecked ? 'accent' : 'muted'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the padding around it.
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
