import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FieldFrame, type FieldProps, useField } from './field';
import { Input } from './input';

export const emailInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField<Values extends FieldValues>(
  props: FieldProps<Values, string> & TextInputProps,
) {
  const { form, name, label, hint, ...inputProps } = props;
  const {
    value = '',
    setValue,
    registerInput,
    problem,
  } = useField<Values, string>({ form, name, label });
  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <Input
        ref={registerInput}
        label={label}
        value={value}
        hasError={problem !== undefined}
        onChangeText={setValue}
        onSubmitEditing={inputProps.multiline ? undefined : form.submit}
        {...inputProps}
      />
    </FieldFrame>
  );
}
