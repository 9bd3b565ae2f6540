import { ActionButton } from '@/ui/action-button';
import { SubmitButton } from '@/ui/form/submit-button';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { authEndpoints } from '@scheduling/domain/api/auth';
import type { MfaMethod } from '@scheduling/domain/api/users';

import { CodeField } from './code-field';
import type { SignInFlow } from './use-sign-in-flow';

interface CodeStepProps {
  flow: SignInFlow;
  ticket: string;
  method: MfaMethod;
  autoFocus?: boolean;
}

export function CodeStep({ flow, ticket, method, autoFocus = true }: CodeStepProps) {
  const form = useShapeForm({
    shape: authEndpoints.verifyMfa.input,
    defaultValues: { ticket, code: '' },
    onSubmit: (input) => flow.callEndpoint(authEndpoints.verifyMfa, input).then(flow.goToStep),
  });
  const hint =
    method === 'email' ? `We mailed it to ${flow.email}.` : 'Your authenticator app shows it.';

  return (
    <>
      <CodeField form={form} name="code" label="6-digit code" hint={hint} autoFocus={autoFocus} />
      <SubmitButton form={form} label="Continue" isEnabledOffline />
      {method === 'email' && (
        <ActionButton
          label="Mail a new code"
          endpoint={authEndpoints.resendSignInCode}
          input={{ ticket }}
          successMessage="A new code is on its way"
        />
      )}
    </>
  );
}
