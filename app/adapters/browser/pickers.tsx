import { useState } from 'react';

import type { PickerProps } from '@/ports';
import { Input, useInputStyle } from '@/ui/form/input';
import { parseClockTime } from '@scheduling/domain/time/wall-clock';

export function DatePicker({ label, value, onChange, onSubmit, hasError }: PickerProps) {
  const inputStyle = useInputStyle(hasError);
  // Typing a year passes through 0002 and 0020, which the owner of `value` may not accept.
  const [typedDate, setTypedDate] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      value={typedDate ?? value}
      max="9999-12-31"
      onChange={({ target }) => {
        setTypedDate(target.value);
        onChange(target.value);
      }}
      onBlur={() => setTypedDate(null)}
      onKeyDown={({ key }) => key === 'Enter' && onSubmit?.()}
      style={{
        ...inputStyle,
        width: '100%',
        boxSizing: 'border-box',
        fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        colorScheme: 'light dark',
      }}
    />
  );
}

/** A text input, because `<input type="time">` shows AM and PM in some locales. */
export function TimePicker({ label, value, onChange, onSubmit, hasError }: PickerProps) {
  const [typedTime, setTypedTime] = useState<string | null>(null);
  return (
    <Input
      label={label}
      hasError={hasError}
      placeholder="hh:mm"
      inputMode="numeric"
      value={typedTime ?? value}
      onChangeText={(text) => {
        setTypedTime(text);
        onChange(parseClockTime(text) ?? text);
      }}
      onBlur={() => setTypedTime(null)}
      onSubmitEditing={onSubmit}
    />
  );
}
