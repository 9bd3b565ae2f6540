import type { FieldValues } from 'react-hook-form';

import { Choice, type Option } from '../choice';

import { FieldFrame, type FieldProps, useField } from './field';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<
  Values,
  NoInfer<Value>
> {
  options: readonly Option<Value>[];
}

export function ChoiceField<Values extends FieldValues, const Value>(
  props: ChoiceFieldProps<Values, Value>,
) {
  const { label, hint, options } = props;
  const { value, setValue, problem } = useField<Values, Value>(props);
  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <Choice label={label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
