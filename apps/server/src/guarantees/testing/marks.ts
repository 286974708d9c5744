import type { Day } from '@trayecto/domain/common/day';

export const OWNER_NAME = 'Zoraida Quintanapalla';

/** Text of the owner's that no stranger may see. */
export const secret = (label: string) => `SECRETO ${label}`;
/** Text that the owner shows to others, and that goes with the account. */
export const published = (label: string) => `PUBLICADO ${label}`;
/** A message of the owner's: private, and the one thing that outlives them. */
export const MESSAGE = 'MENSAJE que queda';

export const ANY_MARK = /(SECRETO|PUBLICADO|MENSAJE) [^"]+/g;

type Send = (url: string, body?: object) => Promise<any>;

/** A client that gives the answer's body, and throws on a refusal. */
export type Actor = { uid: string; email: string } & Record<
  'get' | 'post' | 'put' | 'patch',
  Send
>;

/**
 * Gives the owner one of everything in an area, through its API. The requests
 * are recorded as valid examples, and each `id` that they answer is tried on
 * every route by a stranger.
 */
export type Fixture = (cast: {
  owner: Actor;
  partner: Actor;
  editor: Actor;
  today: Day;
}) => Promise<void>;
