import type { QueryClient } from '@tanstack/react-query';

import { authEndpoints, type Session } from '@scheduling/domain/api/auth';

import type { Ports } from '../ports';

import { clearOfflineCache, useOfflineCache } from './offline-cache';
import { hasErrorCode } from './request-error';
import { useSessionStore } from './session-store';
import { sendRequest } from './transport';

export type SessionController = ReturnType<typeof createSessionController>;

/** Starts, restores, refreshes and ends the session. */
export function createSessionController(ports: Ports, queryClient: QueryClient) {
  const { server, tokenStore } = ports;
  let pendingRefresh: Promise<void> | null = null;

  async function restore(): Promise<void> {
    await Promise.all([useSessionStore.persist.rehydrate(), useOfflineCache.persist.rehydrate()]);
    const { account, isRevocationPending, wasEndedByServer } = useSessionStore.getState();
    if (account || isRevocationPending || wasEndedByServer) {
      useSessionStore.setState({ token: await tokenStore.read() });
    } else {
      // The iOS keychain outlives a reinstall, unlike AsyncStorage.
      await tokenStore.clear();
    }
    await expireIfDue();
  }

  /** Offline, no 401 would ever end the access to the cached data. */
  async function expireIfDue(): Promise<void> {
    const { account } = useSessionStore.getState();
    if (account && new Date(account.expiresAt) <= ports.clock.now()) await expire();
  }

  async function start({ token, user, expiresAt }: Session): Promise<void> {
    // The app may have been killed between the previous user's sign-out and its cache write.
    if (!useSessionStore.getState().account) clearOfflineCache();
    const account = { userId: user.id, role: user.role, expiresAt };
    useSessionStore.setState({
      account,
      token,
      isRevocationPending: false,
      wasEndedByServer: false,
    });
    await tokenStore.write(token);
  }

  async function eraseUserData(): Promise<void> {
    queryClient.clear();
    clearOfflineCache();
    await Promise.allSettled([ports.notifications.dismissAll(), ports.files.releaseAll()]);
  }

  /** The device keeps its pushes, until the next sign-in revokes the token. */
  async function expire(): Promise<void> {
    useSessionStore.setState({ account: null, wasEndedByServer: true });
    await eraseUserData();
  }

  async function runRefresh(): Promise<void> {
    const { account, token } = useSessionStore.getState();
    const session = await sendRequest(server, authEndpoints.refreshSession, {}, token).catch(
      (error: unknown) => {
        // A timeout or a 5xx says nothing about the session, and never signs out.
        if (hasErrorCode(error, 'session_invalid')) return null;
        throw error;
      },
    );
    if (useSessionStore.getState().account !== account) return;
    // The ids differ when somebody else has signed in from another browser tab.
    if (session && session.user.id === account?.userId) return start(session);
    await expire();
  }

  /** Parallel callers share one request. */
  function refresh(): Promise<void> {
    pendingRefresh ??= runRefresh().finally(() => (pendingRefresh = null));
    return pendingRefresh;
  }

  /** Ends this device's previous session on the server, and its pushes with it. */
  async function revokePrevious(): Promise<void> {
    await sendRequest(server, authEndpoints.signOut, {}, useSessionStore.getState().token);
    if (useSessionStore.getState().account) return;
    useSessionStore.setState({ token: null, isRevocationPending: false, wasEndedByServer: false });
    await tokenStore.clear();
  }

  /** If the server is unreachable, `isRevocationPending` stays set for the next attempt. */
  async function finishRevocation(): Promise<void> {
    if (useSessionStore.getState().isRevocationPending)
      await Promise.allSettled([revokePrevious()]);
  }

  /** Works offline. The token is then kept for no other use than ending the session. */
  async function signOut(): Promise<void> {
    useSessionStore.setState({ account: null, isRevocationPending: true });
    await Promise.all([eraseUserData(), finishRevocation()]);
  }

  return {
    restore,
    start,
    refresh,
    expire,
    expireIfDue,
    revokePrevious,
    finishRevocation,
    signOut,
  };
}
