import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  isStruck?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isStruck,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isStruck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Lets text in a row wrap instead of overflowing.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
