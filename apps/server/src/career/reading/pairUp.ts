/** Keeps the work linear however many records share a key. */
const CANDIDATES_TRIED = 20;

/**
 * Pairs rows with known records, one to one. Each key is tried on what the
 * keys before it left over, so the strictest comes first.
 */
export function pairUp<Row, Known>(
  rows: readonly Row[],
  known: readonly Known[],
  keys: ((item: Row | Known) => string)[],
  fits: (row: Row, known: Known) => boolean = () => true
): Map<Row, Known> {
  const pairs = new Map<Row, Known>();
  const free = new Set(known);
  for (const keyOf of keys) {
    if (free.size === 0 || pairs.size === rows.length) break;
    const byKey = new Map<string, Known[]>();
    for (const item of free) {
      const key = keyOf(item);
      if (!byKey.get(key)?.push(item)) byKey.set(key, [item]);
    }
    for (const row of rows) {
      const candidates = pairs.has(row) ? undefined : byKey.get(keyOf(row));
      const match = candidates
        ?.slice(-CANDIDATES_TRIED)
        .findLast(item => fits(row, item));
      if (!candidates || !match) continue;
      candidates.splice(candidates.lastIndexOf(match), 1);
      pairs.set(row, match);
      free.delete(match);
    }
  }
  return pairs;
}
