import type { GardenSite } from './climate.rules';

/** Caches values for as long as their `site` object lives, which is one request or replan. */
export function createSiteCache<Value>() {
  const cachesBySite = new WeakMap<GardenSite, Map<string, { value: Value }>>();

  return (site: GardenSite, key: string, computeValue: () => Value): Value => {
    let cache = cachesBySite.get(site);
    if (!cache) {
      cache = new Map();
      cachesBySite.set(site, cache);
    }
    let entry = cache.get(key);
    if (!entry) {
      entry = { value: computeValue() };
      cache.set(key, entry);
    }
    return entry.value;
  };
}
