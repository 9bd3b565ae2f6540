import { PasswordField } from '@/ui/form/password-field';
import { SubmitButton } from '@/ui/form/submit-button';
import { emailInputProps, TextField } from '@/ui/form/text-field';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { authEndpoints } from '@scheduling/domain/api/auth';

import type { SignInFlow } from './use-sign-in-flow';

export function CredentialsStep({ flow }: { flow: SignInFlow }) {
  const form = useShapeForm({
    shape: authEndpoints.signIn.input,
    defaultValues: { email: flow.email, password: '' },
    onSubmit: flow.signIn,
  });

  return (
    <>
      {flow.notice ? (
        <Notice tone="accent" message={flow.notice} />
      ) : (
        <Text color="muted">Use the details from your operations manager.</Text>
      )}
      <TextField
        form={form}
        name="email"
        label="Email"
        {...emailInputProps}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} name="password" label="Password" autoComplete="current-password" />
      <SubmitButton form={form} label="Sign in" isEnabledOffline />
    </>
  );
}
