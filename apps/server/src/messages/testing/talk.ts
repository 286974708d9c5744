import { randomUUID } from 'node:crypto';
import type { ContextType } from '@trayecto/domain/messages/conversation';
import type { TestServer, TestTeacher } from '../../testing/harness';
import { openConversation } from '../open';

export function threadOf(id: string) {
  const url = `/conversations/${id}/messages`;
  return {
    id,
    url,
    say: (who: TestTeacher, text: string, clientId: string = randomUUID()) =>
      who.post(url, { clientId, text }),
    seenBy: async (who: TestTeacher) =>
      (await who.get(`/conversations/${id}`)).body,
  };
}

/** A conversation whose subject is gone, for tests that are not about subjects. */
export async function threadBetween(
  { ctx }: TestServer,
  starter: TestTeacher,
  other: TestTeacher,
  contextType: ContextType = 'swap'
) {
  const { id } = await openConversation(ctx, {
    contextType,
    contextId: randomUUID(),
    uid: starter.uid,
    otherUid: other.uid,
  });
  return threadOf(id);
}

export async function twoTalking(server: TestServer, type?: ContextType) {
  const ana = await server.teacher({ displayName: 'Ana Prueba' });
  const blas = await server.teacher({ displayName: 'Blas Ensayo' });
  return { ana, blas, ...(await threadBetween(server, ana, blas, type)) };
}

export const textsOf = (items: { text: string }[]) =>
  items.map(({ text }) => text);
