import { hash } from 'node:crypto';

/** For tokens and keys that are looked up but must not be readable. */
export const digest = (text: string): string =>
  hash('sha256', text, 'base64url');
