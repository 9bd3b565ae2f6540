import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type Crash, MAX_STACK_LENGTH } from '@scheduling/domain/api/crashes';

const MAX_HELD_CRASHES = 10;

/** Uncaught errors that have not reached the server yet. They outlast a crash and a lost network. */
export const useCrashStore = create<{ crashes: Crash[] }>()(
  persist(() => ({ crashes: [] as Crash[] }), {
    name: 'crashes',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => ({
      crashes: [...((stored as typeof current | undefined)?.crashes ?? []), ...current.crashes],
    }),
  }),
);

/** Resolves once the crash is on disk. */
export async function enqueueCrash(error: unknown): Promise<void> {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const crash: Crash = {
    name,
    stack: stack.replace(message, '').slice(0, MAX_STACK_LENGTH),
    platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
  };
  await useCrashStore.setState(({ crashes }) => ({
    crashes: [...crashes, crash].slice(0, MAX_HELD_CRASHES),
  }));
}
