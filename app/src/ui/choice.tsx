import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, spacing, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function Chip({ role, label, isChecked, onPress }: ChipProps) {
  const colors = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.chip, colorStyle]}
    >
      {isChecked && <Icon glyph={Check} color="accent" size={16} />}
      <Text variant="label" color={isChecked ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
});
