import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import { describeError, RequestError } from '@/data/request-error';
import { useIsMounted } from '@/data/use-is-mounted';
import type { FieldProblems } from '@scheduling/domain/api/errors';
import type { Shape } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';

import { showToast } from '../overlay/toast';

export interface ShapeForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
}

interface ShapeFormOptions<Values extends FieldValues> {
  shape: Shape<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** A rejection is shown in the form, which keeps what was typed. */
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>;
}

/** Thrown by `onSubmit` for a problem that the shape alone cannot see. */
export class FormError extends Error {
  constructor(readonly fields: FieldProblems) {
    super(`Invalid fields: ${Object.keys(fields).join(', ')}`);
  }
}

function createResolver<Values extends FieldValues>(shape: Shape<Values>): Resolver<Values> {
  return (values) => {
    const result = validate(shape, values);
    if (result.isValid) return { values: result.value, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const [field, message] of Object.entries(result.problems))
      set(errors, field, { type: 'shape', message });
    return { values: {}, errors };
  };
}

/** A form that is validated by an API shape, and shows the server's refusals under their fields. */
export function useShapeForm<Values extends FieldValues>({
  shape,
  defaultValues,
  onSubmit,
}: ShapeFormOptions<Values>): ShapeForm<Values> {
  const form = useForm<Values>({ defaultValues, resolver: createResolver(shape) });
  const { isSubmitting } = form.formState;
  const isMounted = useIsMounted();

  function showError(error: unknown) {
    const hasFields = error instanceof RequestError || error instanceof FormError;
    const problems = hasFields ? Object.entries(error.fields) : [];
    if (!isMounted()) {
      const [, firstProblem] = problems[0] ?? [];
      showToast(`Not saved. ${firstProblem ?? describeError(error)}`);
      return;
    }
    if (problems.length === 0) form.setError('root', { message: describeError(error) });
    for (const [field, message] of problems) {
      const isInForm = get(form.getValues(), field) !== undefined;
      form.setError(
        isInForm ? (field as Path<Values>) : 'root',
        { message },
        { shouldFocus: true },
      );
    }
  }

  function submit() {
    // Enter can fire again while the request is under way.
    if (!isSubmitting) void form.handleSubmit((values) => onSubmit(values).catch(showError))();
  }

  return { ...form, submit };
}

/** For a group of fields that several forms share. react-hook-form's own types are invariant. */
export function narrowForm<Part extends FieldValues, Values extends Part>(
  form: ShapeForm<Values>,
): ShapeForm<Part> {
  return form as unknown as ShapeForm<Part>;
}
