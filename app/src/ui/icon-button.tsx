import { StyleSheet } from 'react-native';

import { type Glyph, Icon } from './icon';
import { type ColorName, RADIUS, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  disabled: { opacity: 0.35 },
});
