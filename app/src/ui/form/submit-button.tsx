import { type FieldValues, useFormState } from 'react-hook-form';

import { useIsOnline } from '@/data/connection-store';

import { Button, type ButtonProps } from '../button';
import { Notice } from '../notice';

import type { ShapeForm } from './use-shape-form';

interface SubmitButtonProps<Values extends FieldValues> extends Pick<
  ButtonProps,
  'label' | 'variant' | 'icon'
> {
  form: ShapeForm<Values>;
  /** Sign-in stays enabled, because trying is how the user learns that the server is back. */
  isEnabledOffline?: boolean;
}

/** Submits the form, and shows the failures that belong to no single field. */
export function SubmitButton<Values extends FieldValues>({
  form,
  isEnabledOffline,
  variant = 'primary',
  ...button
}: SubmitButtonProps<Values>) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isBlocked = !useIsOnline() && !isEnabledOffline;
  const problem = errors.root?.message;

  return (
    <>
      {problem ? <Notice tone="critical" message={problem} /> : null}
      {isBlocked && !problem && (
        <Notice tone="muted" message="Offline. You can save once the connection is back." />
      )}
      <Button
        {...button}
        variant={variant}
        isPending={isSubmitting}
        isDisabled={isBlocked}
        onPress={form.submit}
      />
    </>
  );
}
