import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface CacheEntry {
  data: unknown;
  /** Epoch milliseconds. */
  updatedAt: number;
  characterCount: number;
}

// Android cannot read back an AsyncStorage value above about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 600_000;

/** The last response of each endpoint that is marked `isCachedOffline`, by query key. */
export const useOfflineCache = create<{ entries: Record<string, CacheEntry> }>()(
  persist(() => ({ entries: {} }), {
    name: 'offline-cache',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function readCacheEntry(key: string): CacheEntry | undefined {
  return useOfflineCache.getState().entries[key];
}

/** Evicts the least recently loaded entries when the cache is full. */
export function writeCacheEntry(key: string, data: unknown, now: Date): void {
  const entry = { data, updatedAt: now.getTime(), characterCount: JSON.stringify(data).length };
  const olderEntries = Object.entries(useOfflineCache.getState().entries).filter(
    ([otherKey]) => otherKey !== key,
  );

  const entries: Record<string, CacheEntry> = {};
  let freeCharacters = MAX_CACHE_CHARACTERS;
  for (const [candidateKey, candidate] of [[key, entry] as const, ...olderEntries]) {
    if (candidate.characterCount > freeCharacters) continue;
    entries[candidateKey] = candidate;
    freeCharacters -= candidate.characterCount;
  }
  useOfflineCache.setState({ entries });
}

export function clearOfflineCache(): void {
  useOfflineCache.setState({ entries: {} });
}
