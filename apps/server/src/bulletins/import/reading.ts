import type { CallInput } from '@trayecto/domain/bulletins/call';
import type { NewsInput } from '@trayecto/domain/bulletins/news';

/** `key` is the same each time that the source offers the item. */
export type Finding = { key: string } & (
  { call: CallInput } | { news: NewsInput }
);

export interface Reading {
  findings: Finding[];
  /** Entries that could not be read. The next check tries them again. */
  skipped: number;
}

/** The source answered, but not in its known form. The reason is for the log. */
export class SourceChanged extends Error {}
