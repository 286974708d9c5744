import { wantsPostOf } from '@trayecto/domain/swaps/matching';
import type { Candidate } from './candidates';
import type { Cell } from './cells';

export interface Ring {
  /** Its place in its cell, which depends on its members alone. */
  order: number[];
  members: Candidate[];
}

/** Scatters rings, so that neighbours on a page rarely share a teacher. */
function scatter(serials: number[], salt: number): number {
  return serials.reduce((hash, serial) => {
    const mixed = Math.imul(hash ^ serial, 0x9e3779b1);
    return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 1;
  }, salt);
}

export function compareOrders(a: number[], b: number[]): number {
  const at = a.findIndex((value, index) => value !== b[index]);
  return (a[at] ?? 0) - (b[at] ?? 0);
}

const canFollow = (path: Candidate[], next: Candidate): boolean => {
  const last = path.at(-1);
  return (
    (!last || wantsPostOf(last, next)) &&
    path.every(member => member.serial !== next.serial)
  );
};

/** The first and last seats already fit the seeker: only the links are left to check. */
export function ringsIn(cell: Cell, salt: number): Ring[] {
  let paths: Candidate[][] = [[]];
  for (const { members } of cell)
    paths = paths.flatMap(path =>
      members.filter(next => canFollow(path, next)).map(next => [...path, next])
    );
  return paths
    .map(members => {
      const serials = members.map(member => member.serial);
      return { members, order: [scatter(serials, salt), ...serials] };
    })
    .sort((a, b) => compareOrders(a.order, b.order));
}
