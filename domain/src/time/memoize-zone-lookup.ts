const MAX_CACHED_RESULTS = 20_000;

/** Each time zone lookup goes through Intl, and a roster asks about the same few times over and over. */
export function memoizeZoneLookup<Key, Result>(lookUp: (key: Key, zone: string) => Result) {
  const resultsByZone = new Map<string, Map<Key, Result>>();
  return (key: Key, zone: string): Result => {
    let results = resultsByZone.get(zone);
    if (!results || results.size >= MAX_CACHED_RESULTS)
      resultsByZone.set(zone, (results = new Map<Key, Result>()));
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = lookUp(key, zone)));
    return result;
  };
}
