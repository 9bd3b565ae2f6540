import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useDeviceTime } from '@/data/device-time';
import type { PickerProps } from '@/ports';
import { Button } from '@/ui/button';
import { PickerButton } from '@/ui/form/input';
import { Dialog } from '@/ui/overlay/dialog';
import { useColors } from '@/ui/theme';
import { formatDate } from '@scheduling/domain/time/format';

// The values belong to the site's zone. In UTC, the device's own clock changes cannot shift them.
const PICKER_ZONE = 'UTC';

export function DatePicker({ value, onChange, ...button }: PickerProps) {
  const { today } = useDeviceTime();
  return (
    <SystemPicker
      {...button}
      mode="date"
      text={value && formatDate(value)}
      initialDate={new Date(`${value || today}T12:00:00Z`)}
      onPick={(date) => onChange(date.toISOString().slice(0, 10))}
    />
  );
}

export function TimePicker({ value, onChange, ...button }: PickerProps) {
  return (
    <SystemPicker
      {...button}
      mode="time"
      text={value}
      initialDate={new Date(`2000-01-01T${value || '06:00'}:00Z`)}
      onPick={(date) => onChange(date.toISOString().slice(11, 16))}
    />
  );
}

interface SystemPickerProps extends Pick<PickerProps, 'label' | 'hasError'> {
  mode: 'date' | 'time';
  text: string;
  initialDate: Date;
  onPick: (date: Date) => void;
}

/** Android has dialogs of its own. iOS has only views, which are shown here in the app's dialog. */
function SystemPicker({ mode, initialDate, onPick, ...button }: SystemPickerProps) {
  const colors = useColors();
  const [pendingDate, setPendingDate] = useState<Date | null>(null);

  function openPicker() {
    if (Platform.OS === 'ios') {
      setPendingDate(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      timeZoneName: PICKER_ZONE,
      onValueChange: (_event, date) => onPick(date),
    });
  }

  function acceptDate(date: Date) {
    onPick(date);
    setPendingDate(null);
  }

  return (
    <>
      <PickerButton
        {...button}
        icon={mode === 'date' ? CalendarDays : Clock}
        onPress={openPicker}
      />
      {pendingDate && (
        <Dialog title={button.label} onClose={() => setPendingDate(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // iOS takes the 24-hour clock from the locale.
            locale="en-GB"
            timeZoneName={PICKER_ZONE}
            accentColor={colors.accent}
            style={styles.picker}
            value={pendingDate}
            onValueChange={(_event, date) => setPendingDate(date)}
          />
          <Button label="Done" variant="primary" onPress={() => acceptDate(pendingDate)} />
        </Dialog>
      )}
    </>
  );
}

// The native view sets its own width, which on a small iPhone reaches into the dialog's padding.
const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
