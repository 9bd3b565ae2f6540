import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Role } from '@scheduling/domain/api/users';
import type { Instant } from '@scheduling/domain/time/calendar';

interface SessionState {
  /** Persisted, so that the app opens on its cached data without the server. */
  account: { userId: string; role: Role; expiresAt: Instant } | null;
  /** Never persisted here: AsyncStorage is not encrypted. */
  token: string | null;
  /** The user signed out, and the server has not yet ended the session. */
  isRevocationPending: boolean;
  /** The server ended the session, which the sign-in screen explains. */
  wasEndedByServer: boolean;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      account: null,
      token: null,
      isRevocationPending: false,
      wasEndedByServer: false,
    }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ token, ...persistedState }) => persistedState,
      skipHydration: true,
    },
  ),
);

export function useRole(): Role | undefined {
  return useSessionStore((state) => state.account?.role);
}

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.account?.userId);
}
