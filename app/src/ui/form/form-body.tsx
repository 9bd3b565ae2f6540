import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from '../notice';
import { askConfirmation } from '../overlay/confirmation';
import { ScreenFooter } from '../screen/screen';
import { ScrollBody } from '../screen/scroll-body';

import { SubmitButton } from './submit-button';
import type { ShapeForm } from './use-shape-form';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  dismissLabel: 'Keep editing',
  isDestructive: true,
};

interface FormBodyProps<Values extends FieldValues> extends PropsWithChildren {
  form: ShapeForm<Values>;
  submitLabel: string;
  /** The user has entered something that the form does not hold, such as a file. */
  hasOtherInput?: boolean;
  /** Leaving the screen now would cancel the submission that is under way. */
  isCancellable?: boolean;
  /** Pinned above the submit button. */
  footer?: ReactNode;
}

/** A screen's form: scrolling fields, a pinned submit button, and a question before input is lost. */
export function FormBody<Values extends FieldValues>({
  form,
  submitLabel,
  hasOtherInput = false,
  isCancellable = false,
  footer,
  children,
}: FormBodyProps<Values>) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({
    control: form.control,
  });
  // The field itself may have scrolled out of view.
  const hasFieldProblem = Object.keys(errors).some((name) => name !== 'root');
  const hasUnsentInput = (isDirty || hasOtherInput) && !isSubmitting && !isSubmitSuccessful;

  usePreventRemove(hasUnsentInput || isCancellable, ({ data }) => {
    void askConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <ScreenFooter>
        {footer}
        {hasFieldProblem && (
          <Notice tone="muted" message="Not saved yet. Check the fields marked above." />
        )}
        <SubmitButton form={form} label={submitLabel} />
      </ScreenFooter>
    </>
  );
}
