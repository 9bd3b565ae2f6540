import type { Ref } from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { type Glyph, Icon } from '../icon';
import { Text } from '../text';
import { RADIUS, spacing, TOUCH_TARGET, typography, useColors } from '../theme';
import { Touchable } from '../touchable';

/** The box of every input. It uses only properties that mean the same in CSS. */
export function useInputStyle(hasError = false) {
  const colors = useColors();
  return {
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: hasError ? colors.critical : colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  } as const;
}

interface InputProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, hasError, style, ...props }: InputProps) {
  const colors = useColors();
  const inputStyle = useInputStyle(hasError);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      // iOS keeps a multiline input above the keyboard only if the input itself does not scroll.
      scrollEnabled={false}
      style={[inputStyle, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

interface PickerButtonProps {
  label: string;
  /** Empty when nothing is chosen. */
  text: string;
  placeholder?: string;
  icon: Glyph;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder = 'Choose',
  icon,
  hasError,
  onPress,
}: PickerButtonProps) {
  const inputStyle = useInputStyle(hasError);

  function openPicker() {
    // Otherwise the last text field takes the focus back, and the form jumps, when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={openPicker}
      style={[inputStyle, styles.picker]}
    >
      <Text color={text ? 'text' : 'muted'}>{text || placeholder}</Text>
      <Icon glyph={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 2 * TOUCH_TARGET, paddingVertical: spacing.md, verticalAlign: 'top' },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
