import { clearOfflineCache, readCacheEntry, writeCacheEntry } from '@/data/offline-cache';

const NOW = new Date('2027-05-15T10:00:00Z');

const buildShifts = (length: number) =>
  Array.from({ length }, (_, id) => ({ id, instructions: 'x'.repeat(2_500) }));

beforeEach(clearOfflineCache);

test('an oversized list keeps its first items', () => {
  writeCacheEntry('upcoming', buildShifts(400), NOW);

  expect(readCacheEntry('upcoming').data).toEqual(buildShifts(100));
});

test('a full cache evicts the entry that was loaded first', () => {
  for (const month of ['March', 'April', 'May']) writeCacheEntry(month, buildShifts(100), NOW);

  expect(['March', 'April', 'May'].filter(readCacheEntry)).toEqual(['April', 'May']);
});
