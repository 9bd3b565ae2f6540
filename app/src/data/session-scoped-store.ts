import { create } from 'zustand';

import { useSessionStore } from './session-store';

/** A store that is reset at sign-out, so that the device's next user sees nothing of it. */
export function createSessionScopedStore<State extends object>(initialState: State) {
  const store = create<State>(() => initialState);
  useSessionStore.subscribe(({ account }) => {
    if (!account) store.setState(initialState, true);
  });
  return store;
}
