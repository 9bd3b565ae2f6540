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
const MAX_ENTRY_CHARACTERS = MAX_CACHE_CHARACTERS / 2;

/** The last response of each endpoint that is marked `isCachedOffline`, by query key. */
export const useOfflineCache = create<{ entries: Record<string, CacheEntry> }>()(
  persist(() => ({ entries: {} }), {
    name: 'offline-cache',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    // Increment when a cached response changes its format. Entries of other versions are discarded.
    version: 1,
    migrate: () => ({ entries: {} }),
  }),
);

export function readCacheEntry(key: string): CacheEntry | undefined {
  return useOfflineCache.getState().entries[key];
}

/** Only the list of upcoming shifts can grow this large. Its nearest shifts are kept. */
function truncateList(data: unknown): unknown {
  return Array.isArray(data) && JSON.stringify(data).length > MAX_ENTRY_CHARACTERS
    ? truncateList(data.slice(0, Math.floor(data.length / 2)))
    : data;
}

/** Evicts the least recently loaded entries when the cache is full. */
export function writeCacheEntry(key: string, response: unknown, now: Date): void {
  const data = truncateList(response);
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
