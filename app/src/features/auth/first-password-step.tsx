import { PasswordField } from '@/ui/form/password-field';
import { SubmitButton } from '@/ui/form/submit-button';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Text } from '@/ui/text';
import { authEndpoints } from '@scheduling/domain/api/auth';
import { PASSWORD_HINT } from '@scheduling/domain/auth/password-rules';

import type { SignInFlow } from './use-sign-in-flow';

export function FirstPasswordStep({ flow, ticket }: { flow: SignInFlow; ticket: string }) {
  const form = useShapeForm({
    shape: authEndpoints.setFirstPassword.input,
    defaultValues: { ticket, newPassword: '' },
    onSubmit: (input) =>
      flow.callEndpoint(authEndpoints.setFirstPassword, input).then(flow.goToStep),
  });

  return (
    <>
      <Text color="muted">It replaces the temporary one, and only you will know it.</Text>
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        hint={PASSWORD_HINT}
        autoComplete="new-password"
      />
      <SubmitButton form={form} label="Save and sign in" isEnabledOffline />
    </>
  );
}
