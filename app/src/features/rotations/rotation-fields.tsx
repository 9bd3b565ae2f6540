import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/ui/form/date-time-fields';
import { FieldRow } from '@/ui/form/field-row';
import { narrowForm, type ShapeForm } from '@/ui/form/use-shape-form';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { Rotation } from '@scheduling/domain/api/rotations';
import { DAY_OFF, getShiftLetter } from '@scheduling/domain/rotations/expand-rotation';
import type { DailyTimes } from '@scheduling/domain/shifts/daily-period';

const PREVIEW_DAYS = 14;

// With `string` keys, the field path `times.D.startTime` would also match `times.${string}`.
type ShiftLetter = Uppercase<string>;

interface TimesValues {
  times: Record<ShiftLetter, DailyTimes>;
}

export function LetterTimeFields<Values extends TimesValues>({
  letters,
  ...props
}: {
  form: ShapeForm<Values>;
  letters: string[];
}) {
  const form = narrowForm<TimesValues, Values>(props.form);
  return (letters as ShiftLetter[]).map((letter) => (
    <FieldRow key={letter}>
      <TimeField form={form} name={`times.${letter}.startTime`} label={`${letter} starts`} />
      <TimeField form={form} name={`times.${letter}.endTime`} label={`${letter} ends`} />
    </FieldRow>
  ));
}

/** The first two weeks of a crew's cycle. */
export function PatternStrip({ crew }: { crew: Rotation['crews'][number] }) {
  const colors = useColors();
  const letters = Array.from({ length: PREVIEW_DAYS }, (_, day) => getShiftLetter(crew, day));
  return (
    <View style={styles.strip}>
      {letters.map((letter, day) => (
        <Text
          key={day}
          variant="caption"
          color="accent"
          isCentered
          style={[
            styles.day,
            { backgroundColor: letter === DAY_OFF ? colors.surface : colors.accentTint },
          ]}
        >
          {letter === DAY_OFF ? ' ' : letter}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, paddingVertical: 2 },
});
