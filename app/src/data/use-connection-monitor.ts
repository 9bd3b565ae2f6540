import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { systemEndpoints } from '@scheduling/domain/api/system';

import { setOnline, useConnectionStore } from './connection-store';
import { useServices } from './services';

const PROBE_INTERVAL_MS = 5_000;

/** Reloads the screen when the app returns to the foreground and when the server is back. */
export function useConnectionMonitor(): void {
  const { api, session, queryClient, onNetworkChange } = useServices();

  useEffect(() => {
    // The transport records each request's outcome in the connection store.
    const probeServer = () => void Promise.allSettled([api.call(systemEndpoints.getHealth, {})]);

    const probeTimer = setInterval(() => {
      if (!useConnectionStore.getState().isOnline) probeServer();
    }, PROBE_INTERVAL_MS);
    const stopWatchingNetwork = onNetworkChange((isConnected) => {
      if (isConnected) probeServer();
      else setOnline(false);
    });
    const stopWatchingServer = useConnectionStore.subscribe((current, previous) => {
      if (!current.isOnline || previous.isOnline) return;
      void session.finishRevocation();
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    });
    const appState = AppState.addEventListener('change', (state) => {
      void session.expireIfDue();
      focusManager.setFocused(state === 'active');
    });
    void session.finishRevocation();

    return () => {
      clearInterval(probeTimer);
      stopWatchingNetwork();
      stopWatchingServer();
      appState.remove();
    };
  }, [api, session, queryClient, onNetworkChange]);
}
