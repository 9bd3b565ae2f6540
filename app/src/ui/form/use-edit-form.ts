import { useEffect } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';

import type { Shape } from '@scheduling/domain/api/shape';

import { type ShapeForm, useShapeForm } from './use-shape-form';

interface EditFormOptions<Values extends FieldValues> {
  shape: Shape<Values>;
  storedValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (changedValues: Partial<NoInfer<Values>>) => Promise<unknown>;
}

function pickChangedValues<Values extends FieldValues>(values: Values, base: FieldValues = {}) {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/**
 * A form for a stored record. It follows refetches until the user edits it, and submits only the
 * changed fields, so it cannot revert somebody else's concurrent edit of another field.
 */
export function useEditForm<Values extends FieldValues>({
  shape,
  storedValues,
  onSubmit,
}: EditFormOptions<Values>): ShapeForm<Values> {
  const form: ShapeForm<Values> = useShapeForm({
    shape,
    defaultValues: storedValues,
    onSubmit: (values) => onSubmit(pickChangedValues(values, form.formState.defaultValues)),
  });
  const { reset, formState } = form;
  const { isDirty, isSubmitting, isSubmitSuccessful, defaultValues } = formState;
  const hasUnsavedInput = isSubmitting || (isDirty && !isSubmitSuccessful);
  const isOutdated = Object.keys(pickChangedValues(storedValues, defaultValues)).length > 0;

  useEffect(() => {
    if (isOutdated && !hasUnsavedInput) reset(storedValues);
  }, [isOutdated, hasUnsavedInput, reset, storedValues]);

  return form;
}
