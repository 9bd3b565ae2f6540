import { type FieldValues, useWatch } from 'react-hook-form';

import type { Shape } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';

import type { ShapeForm } from './use-shape-form';

/** The form's current values for a live preview, or undefined while they are incomplete. */
export function useValidValues<Values extends FieldValues>(
  form: ShapeForm<Values>,
  shape: Shape<Values>,
): Values | undefined {
  const result = validate(shape, useWatch({ control: form.control }));
  return result.isValid ? result.value : undefined;
}
