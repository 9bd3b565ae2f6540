import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { FieldProps } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import { DISPLAY_FONT } from '@/ui/theme';

export function CodeField<Values extends FieldValues>(
  props: FieldProps<Values, string> & { autoFocus?: boolean },
) {
  return (
    <TextField {...props} inputMode="numeric" autoComplete="one-time-code" style={styles.code} />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: DISPLAY_FONT, fontSize: 26, letterSpacing: 6 },
});
