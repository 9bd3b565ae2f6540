import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FieldFrame, type FieldProps, useField } from './field';
import { Input } from './input';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values, number | null> {
  placeholder?: string;
  hasDecimals?: boolean;
}

/** An empty input is null. Text that is no number becomes NaN, which every shape rejects. */
export function NumberField<Values extends FieldValues>(props: NumberFieldProps<Values>) {
  const { form, label, hint, placeholder, hasDecimals } = props;
  const { value, setValue, registerInput, problem } = useField<Values, number | null>(props);
  const [text, setText] = useState(String(value ?? ''));

  function changeText(typedText: string) {
    setText(typedText);
    setValue(typedText.trim() === '' ? null : Number(typedText.replace(',', '.')));
  }

  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <Input
        ref={registerInput}
        label={label}
        value={text}
        placeholder={placeholder}
        inputMode={hasDecimals ? 'decimal' : 'numeric'}
        hasError={problem !== undefined}
        onChangeText={changeText}
        onSubmitEditing={form.submit}
      />
    </FieldFrame>
  );
}
