const MAX_CACHE_SIZE = 5000;

/** Caches `compute(text)`, since documents repeat their labels and dates. Callers share each result. */
export function memoiseByText(compute) {
  const cache = new Map();
  return text => {
    if (!cache.has(text)) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      cache.set(text, compute(text));
    }
    return cache.get(text);
  };
}
