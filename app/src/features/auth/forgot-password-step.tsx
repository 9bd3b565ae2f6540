import { useState } from 'react';

import { useServerConfig } from '@/data/use-server-config';
import { PasswordField } from '@/ui/form/password-field';
import { SubmitButton } from '@/ui/form/submit-button';
import { emailInputProps, TextField } from '@/ui/form/text-field';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Text } from '@/ui/text';
import { authEndpoints } from '@scheduling/domain/api/auth';
import { PASSWORD_HINT } from '@scheduling/domain/auth/password-rules';

import { CodeField } from './code-field';
import type { SignInFlow } from './use-sign-in-flow';

export function ForgotPasswordStep({ flow }: { flow: SignInFlow }) {
  const config = useServerConfig();
  const [mailedTo, setMailedTo] = useState<string>();
  const form = useShapeForm({
    shape: authEndpoints.requestPasswordRecovery.input,
    defaultValues: { email: flow.email },
    onSubmit: (input) =>
      flow
        .callEndpoint(authEndpoints.requestPasswordRecovery, input)
        .then(() => setMailedTo(input.email)),
  });

  if (config?.isMailAvailable === false)
    return <Text>Ask your operations manager to reset your password.</Text>;
  if (mailedTo) return <NewPasswordForm flow={flow} email={mailedTo} />;
  return (
    <>
      <Text color="muted">
        You need your authenticator app. If you get your codes by email, or have lost the app, ask
        your manager instead.
      </Text>
      <TextField
        form={form}
        name="email"
        label="Email"
        {...emailInputProps}
        autoComplete="username"
      />
      <SubmitButton form={form} label="Mail me a code" isEnabledOffline />
    </>
  );
}

function NewPasswordForm({ flow, email }: { flow: SignInFlow; email: string }) {
  const form = useShapeForm({
    shape: authEndpoints.recoverPassword.input,
    defaultValues: { email, mailedCode: '', code: '', newPassword: '' },
    async onSubmit(input) {
      await flow.callEndpoint(authEndpoints.recoverPassword, input);
      flow.restartWithNotice('Password changed. Sign in with the new one.');
    },
  });
  return (
    <>
      <CodeField
        form={form}
        name="mailedCode"
        label="Code from the email"
        hint={`Sent to ${email}, if that account uses an authenticator app.`}
        autoFocus
      />
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        hint={PASSWORD_HINT}
        autoComplete="new-password"
      />
      <CodeField form={form} name="code" label="Code from your authenticator app" />
      <SubmitButton form={form} label="Change password" isEnabledOffline />
    </>
  );
}
