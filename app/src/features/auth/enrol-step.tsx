import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { describeError } from '@/data/request-error';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { authEndpoints } from '@scheduling/domain/api/auth';
import type { MfaMethod } from '@scheduling/domain/api/users';

import { AuthenticatorSetup } from './authenticator-setup';
import { CodeStep } from './code-step';
import type { SignInFlow } from './use-sign-in-flow';

const buttonByMethod = {
  totp: { label: 'Use an authenticator app', icon: Smartphone, variant: 'primary' },
  email: { label: 'Get codes by email', icon: Mail, variant: 'secondary' },
} as const;

interface EnrolStepProps {
  flow: SignInFlow;
  ticket: string;
  methods: MfaMethod[];
}

export function EnrolStep({ flow, ticket, methods }: EnrolStepProps) {
  const enrol = useMutation({
    mutationFn: (method: MfaMethod) =>
      flow.callEndpoint(authEndpoints.enrolMfa, { ticket, method }),
  });
  const enrolment = enrol.data;

  if (enrolment) {
    return (
      <>
        {enrolment.method === 'totp' && (
          <AuthenticatorSetup secret={enrolment.secret} otpauthUri={enrolment.otpauthUri} />
        )}
        <CodeStep
          flow={flow}
          ticket={ticket}
          method={enrolment.method}
          autoFocus={enrolment.method === 'email'}
        />
      </>
    );
  }
  return (
    <>
      <Text color="muted">
        Each sign-in needs your password and a 6-digit code, so that nobody else can open your
        account.
      </Text>
      {enrol.error && <Notice tone="critical" message={describeError(enrol.error)} />}
      {methods.map((method) => (
        <Button
          key={method}
          {...buttonByMethod[method]}
          isDisabled={enrol.isPending}
          isPending={enrol.isPending && enrol.variables === method}
          onPress={() => enrol.mutate(method)}
        />
      ))}
    </>
  );
}
