import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '@/ui/button';

import { CodeStep } from './code-step';
import { CredentialsStep } from './credentials-step';
import { EnrolStep } from './enrol-step';
import { FirstPasswordStep } from './first-password-step';
import { ForgotPasswordStep } from './forgot-password-step';
import { SignInFrame } from './sign-in-frame';
import { useSignInFlow } from './use-sign-in-flow';

const titleByStep = {
  enrol: 'Set up your second factor',
  verify: 'Enter your code',
  password: 'Choose your password',
  forgot: 'Forgot password',
};

export function SignInScreen() {
  const flow = useSignInFlow();
  const { pendingStep, restart } = flow;

  useEffect(() => {
    if (!pendingStep || Platform.OS !== 'android') return undefined;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      restart();
      return true;
    });
    return () => backButton.remove();
  }, [pendingStep, restart]);

  if (!pendingStep) {
    return (
      <SignInFrame title="Sign in">
        <CredentialsStep flow={flow} />
        <Button label="Forgot password" variant="plain" onPress={flow.startRecovery} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame title={titleByStep[pendingStep.step]}>
      {pendingStep.step === 'enrol' && (
        <EnrolStep flow={flow} ticket={pendingStep.ticket} methods={pendingStep.methods} />
      )}
      {pendingStep.step === 'verify' && (
        <CodeStep flow={flow} ticket={pendingStep.ticket} method={pendingStep.method} />
      )}
      {pendingStep.step === 'password' && (
        <FirstPasswordStep flow={flow} ticket={pendingStep.ticket} />
      )}
      {pendingStep.step === 'forgot' && <ForgotPasswordStep flow={flow} />}
      <Button label="Back to sign-in" variant="plain" onPress={restart} />
    </SignInFrame>
  );
}
