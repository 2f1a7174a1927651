/** Remembers the most recently used results, and no failure. */
export function createRecentCache<Key, Value>(limit: number) {
  const entries = new Map<Key, Promise<Value>>();
  return {
    forget: (key: Key) => entries.delete(key),
    get(key: Key, load: () => Promise<Value>): Promise<Value> {
      const value =
        entries.get(key) ??
        load().catch(error => {
          entries.delete(key);
          throw error;
        });
      entries.delete(key);
      entries.set(key, value);
      if (entries.size > limit) {
        const [oldest] = entries.keys();
        entries.delete(oldest);
      }
      return value;
    },
  };
}
