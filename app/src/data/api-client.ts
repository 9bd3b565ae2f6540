import type { Endpoint, EndpointInput, EndpointOutput } from '@scheduling/domain/api/endpoint';
import { ApiError } from '@scheduling/domain/api/errors';

import type { Ports } from '../ports';

import { hasErrorCode, RequestError } from './request-error';
import type { SessionController } from './session';
import { useSessionStore } from './session-store';
import { sendRequest } from './transport';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Throws once `userId` is no longer signed in, which drops the responses that arrive later. */
function requireToken(userId: string | undefined): string | null {
  const { account, token } = useSessionStore.getState();
  if (account && account.userId === userId) return token;
  const error = new ApiError('session_invalid');
  throw new RequestError(error.status, error.toBody());
}

function isAccessRefused(error: unknown): boolean {
  return hasErrorCode(error, 'session_invalid') || hasErrorCode(error, 'wrong_role');
}

export function createApiClient({ server }: Ports, session: SessionController) {
  /** Runs `request` with the session token. A 401 or 403 gets one refresh, and a second signs out. */
  async function authorize<Result>(
    request: (token: string | null) => Promise<Result>,
  ): Promise<Result> {
    const userId = useSessionStore.getState().account?.userId;
    // A browser has no token after a reload.
    if (requireToken(userId) === null) await session.refresh();

    const token = requireToken(userId);
    const result = await request(token).catch(async (error: unknown) => {
      if (!isAccessRefused(error)) throw error;
      if (requireToken(userId) === token) await session.refresh();
      return retryOrExpire(request, requireToken(userId));
    });
    requireToken(userId);
    return result;
  }

  async function retryOrExpire<Result>(
    request: (token: string | null) => Promise<Result>,
    token: string | null,
  ): Promise<Result> {
    try {
      return await request(token);
    } catch (error) {
      if (isAccessRefused(error) && useSessionStore.getState().token === token)
        await session.expire();
      throw error;
    }
  }

  function call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointOutput<E>> {
    return endpoint.access === 'public'
      ? sendRequest(server, endpoint, input, null)
      : authorize((token) => sendRequest(server, endpoint, input, token));
  }

  return { call, authorize };
}
