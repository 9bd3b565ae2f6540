import { useCallback, useState } from 'react';

import { createUnreachableError, hasErrorCode } from '@/data/request-error';
import { useServices } from '@/data/services';
import { useSessionStore } from '@/data/session-store';
import { authEndpoints, type SignInStep } from '@scheduling/domain/api/auth';
import type { Endpoint, EndpointInput } from '@scheduling/domain/api/endpoint';

import { useRequestPermission } from '../notifications/use-notification-permission';

type PendingStep = Exclude<SignInStep, { step: 'done' }> | { step: 'forgot' };

export type SignInFlow = ReturnType<typeof useSignInFlow>;

function getInitialNotice(): string | null {
  return useSessionStore.getState().wasEndedByServer
    ? 'Your session has ended. Sign in again.'
    : null;
}

/** The server names each next step, so a sign-in that was left halfway resumes where it should. */
export function useSignInFlow() {
  const { api, session } = useServices();
  const requestNotificationPermission = useRequestPermission();
  const [pendingStep, setPendingStep] = useState<PendingStep | null>(null);
  const [email, setEmail] = useState('');
  const [notice, setNotice] = useState(getInitialNotice);

  const restart = useCallback(() => setPendingStep(null), []);

  const startRecovery = () => setPendingStep({ step: 'forgot' });

  function restartWithNotice(message: string) {
    setNotice(message);
    restart();
  }

  function rethrowForSignIn(error: unknown): never {
    if (hasErrorCode(error, 'ticket_invalid')) restartWithNotice(error.message);
    const isUnreachable =
      hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'service_unavailable');
    throw isUnreachable ? createUnreachableError("Can't reach sign-in, try again") : error;
  }

  function callEndpoint<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
    return api.call(endpoint, input).catch(rethrowForSignIn);
  }

  async function goToStep(nextStep: SignInStep) {
    if (nextStep.step !== 'done') {
      setPendingStep(nextStep);
      return;
    }
    await session.start(nextStep);
    requestNotificationPermission();
  }

  async function signIn(credentials: EndpointInput<typeof authEndpoints.signIn>) {
    setEmail(credentials.email);
    setNotice(null);
    const nextStep = await callEndpoint(authEndpoints.signIn, credentials);
    // On a shared phone, the last user's session may have expired or been left while offline.
    await session.revokePrevious().catch(rethrowForSignIn);
    await goToStep(nextStep);
  }

  return {
    pendingStep,
    email,
    notice,
    signIn,
    callEndpoint,
    goToStep,
    restart,
    restartWithNotice,
    startRecovery,
  };
}
