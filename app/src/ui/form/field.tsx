import type { PropsWithChildren } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Column } from '../layout';
import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';

import type { ShapeForm } from './use-shape-form';

/** `name` must be a field of the form whose value has the type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  form: ShapeForm<Values>;
  name: FieldPathByValue<Values, Value | undefined>;
  label: string;
  hint?: string;
}

export function useField<Values extends FieldValues, Value>({
  form,
  name,
}: FieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value as Value | undefined,
    setValue: (value: Value) => field.onChange(value),
    registerInput: field.ref,
    problem: fieldState.error?.message,
  };
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  problem?: string;
}

/** The label above an input, and its problem or hint underneath. */
export function FieldFrame({ label, hint, problem, children }: FieldFrameProps) {
  useAnnouncement(problem);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {problem ? (
        // On Android, only a View maps `aria-live`.
        <View aria-live="polite">
          <Text role="alert" variant="small" color="critical">
            {problem}
          </Text>
        </View>
      ) : null}
      {hint && !problem ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
