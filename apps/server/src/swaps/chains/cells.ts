import type { Move } from '@trayecto/domain/swaps/matching';
import type { Candidate, CandidateReader } from './candidates';

/** The serials under `below` and down to `lowest`. */
export type Span = [below: number, lowest: number];

export interface Group {
  span: Span;
  members: Candidate[];
}

/** A few candidates for each seat. Every ring lies in exactly one cell. */
export type Cell = Group[];

export interface Search {
  read: CandidateReader;
  ways: string[][];
  groupSize: number;
}

export const ABOVE_ALL = 2 ** 31 - 1;

/**
 * Splits the first seat's candidates into groups by serial; for each group, the
 * next seat's; and so on. Spans name serials and not positions, so `resume`
 * finds the same cell again however many offers have come or gone.
 */
export async function* cellsAfter(
  search: Search,
  movers: Move[],
  resume: Span[],
  seat = 0
): AsyncGenerator<Cell> {
  const { read, ways, groupSize } = search;
  const targets = ways[seat];
  if (!targets) return yield [];
  const provinces = [...new Set(movers.flatMap(one => one.desiredProvinces))]
    .filter(code => ways[seat - 1]?.includes(code) ?? true)
    .sort();

  let [resumed, ...deeper] = resume;
  let below = resumed?.[0] ?? ABOVE_ALL;
  for (;;) {
    // A resumed span may have gained members, but is never read without a bound.
    const count = resumed ? 2 * groupSize : groupSize;
    const floor = resumed?.[1] ?? 0;
    const next = await read({ provinces, targets }, below, count);
    const last = next.at(-1);
    if (!last) return;
    const lowest = resumed && next.length < count ? floor : last.serial;
    const span: Span = [below, Math.max(lowest, floor)];
    const members = next.filter(one => one.serial >= floor);
    for await (const rest of cellsAfter(search, members, deeper, seat + 1))
      yield [{ span, members }, ...rest];
    [below, resumed, deeper] = [span[1], undefined, []];
  }
}
