import { type TextStyle, useColorScheme } from 'react-native';

const lightColors = {
  masthead: '#0E1B33',
  mastheadRaised: '#22365A',
  onMasthead: '#FFFFFF',
  onMastheadMuted: '#B2C0D8',
  background: '#EEF1F5',
  surface: '#FFFFFF',
  border: '#D5DBE5',
  outline: '#75839A',
  scrim: '#050A14A8',
  pressed: '#75839A4D',
  text: '#101B2E',
  muted: '#4C5A70',
  mutedTint: '#E4E8EF',
  accent: '#1553C7',
  accentTint: '#E1EBFD',
  onAccent: '#FFFFFF',
  positive: '#0F6636',
  positiveTint: '#DDF3E5',
  caution: '#7D4A00',
  cautionTint: '#FDEECB',
  critical: '#AE1F24',
  criticalTint: '#FDE4E3',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  masthead: '#0F1C34',
  mastheadRaised: '#22365A',
  onMasthead: '#F2F5FA',
  onMastheadMuted: '#B2C0D8',
  background: '#070D18',
  surface: '#121C2E',
  border: '#27354C',
  outline: '#6A7B96',
  scrim: '#000000B8',
  pressed: '#6A7B9659',
  text: '#E8EDF5',
  muted: '#9FAEC4',
  mutedTint: '#202C41',
  accent: '#86B4FF',
  accentTint: '#182E54',
  onAccent: '#06142E',
  positive: '#72DBA0',
  positiveTint: '#10301F',
  caution: '#F6C463',
  cautionTint: '#382A0C',
  critical: '#FF9C98',
  criticalTint: '#3E181B',
};

/** A colour that has a matching tint for backgrounds. */
export type Tone = 'muted' | 'accent' | 'positive' | 'caution' | 'critical';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type Spacing = keyof typeof spacing;

export const RADIUS = 6;
export const TOUCH_TARGET = 48;
export const DISPLAY_FONT = 'BarlowSemiCondensed-SemiBold';

const numerals: TextStyle = { fontFamily: DISPLAY_FONT, fontVariant: ['tabular-nums'] };

export const typography = {
  display: { ...numerals, fontSize: 40, lineHeight: 46 },
  title: { ...numerals, fontSize: 28, lineHeight: 34 },
  heading: { ...numerals, fontSize: 21, lineHeight: 26 },
  overline: {
    ...numerals,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
