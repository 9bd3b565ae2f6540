import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Rotation } from '@scheduling/domain/api/rotations';
import { DAY_OFF, getShiftLetter } from '@scheduling/domain/rotations/expand-rotation';
import type { DailyTimes } from '@scheduling/domain/shifts/daily-period';
import { Button } from '@/ui/button';
import { TimeField } from '@/ui/form/date-time-fields';
import { FieldFrame, type FieldProps, useField } from '@/ui/form/field';
import { FieldRow } from '@/ui/form/field-row';
import { narrowForm, type ShapeForm } from '@/ui/form/use-shape-form';
import { Row } from '@/ui/layout';
import { Dialog } from '@/ui/overlay/dialog';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { type EmployeeOption, EmployeeOptions } from '../people/employee-options';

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

export function CrewField<Values extends FieldValues>(
  props: FieldProps<Values, EmployeeOption[]> & { crew: Rotation['crews'][number] },
) {
  const { label, crew } = props;
  const { value: members = [], setValue } = useField<Values, EmployeeOption[]>(props);
  const [isAdding, setIsAdding] = useState(false);
  const listOthers = (member: EmployeeOption) => members.filter(({ id }) => id !== member.id);

  function addMember(member: EmployeeOption) {
    setValue([...listOthers(member), member]);
    setIsAdding(false);
  }

  return (
    <FieldFrame label={label}>
      <PatternStrip crew={crew} />
      <Row gap="xs" wrap>
        {members.map((member) => (
          <Button
            key={member.id}
            label={member.fullName}
            accessibilityLabel={`Remove ${member.fullName}`}
            icon={X}
            onPress={() => setValue(listOthers(member))}
          />
        ))}
        <Button
          label="Add"
          accessibilityLabel={`Add to ${label}`}
          icon={Plus}
          variant="plain"
          onPress={() => setIsAdding(true)}
        />
      </Row>
      {isAdding && (
        <Dialog title={label} holdsList onClose={() => setIsAdding(false)}>
          <EmployeeOptions onSelect={addMember} />
        </Dialog>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, paddingVertical: 2 },
});
