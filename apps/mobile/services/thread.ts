import type { Page } from '@trayecto/domain/common/schemas';
import type { Message } from '@trayecto/domain/messages/message';
import { api } from './api';

/** An unbroken run of a conversation's messages, newest first. */
export interface Thread {
  messages: Message[];
  olderCursor: string | null;
}

const fetchPage = (id: string, params: object): Promise<Page<Message>> =>
  api.get(`/conversations/${id}/messages`, params);

export async function fetchOlder(id: string, cursor?: string): Promise<Thread> {
  const { items, nextCursor } = await fetchPage(id, { cursor });
  return { messages: items, olderCursor: nextCursor };
}

/** Everything after a message, newest first. */
export async function fetchNewer(
  id: string,
  after: string
): Promise<Message[]> {
  const newer: Message[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Message> = await fetchPage(id, { after, cursor });
    newer.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return newer.reverse();
}

/** Two runs as one, with what they share kept once. */
export function joinRuns(newer: Message[], older: Message[]): Message[] {
  const edge = newer.at(-1)?.number ?? Infinity;
  return [...newer, ...older.filter(({ number }) => number < edge)];
}
