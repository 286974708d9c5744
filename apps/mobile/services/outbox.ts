import { api } from './api';
import { errorMessage, hasCode } from './apiError';
import { unsentStore, type Outgoing, type UnsentStore } from './unsent';

function update(store: UnsentStore, next: Outgoing): void {
  store.setState(({ outbox }) => ({
    outbox: outbox.map(each => (each.clientId === next.clientId ? next : each)),
  }));
}

export function dropOutgoing(clientIds: string[]): void {
  unsentStore().setState(({ outbox }) => ({
    outbox: outbox.filter(({ clientId }) => !clientIds.includes(clientId)),
  }));
}

async function post(store: UnsentStore, message: Outgoing): Promise<void> {
  // Its writer has signed out: it must not leave under the next account.
  if (store !== unsentStore()) return;
  const { conversationId, clientId, text } = message;
  try {
    await api.post(`/conversations/${conversationId}/messages`, {
      clientId,
      text,
    });
    update(store, { ...message, status: 'sent' });
  } catch (error) {
    const refusal = hasCode(error, 'OFFLINE') ? undefined : errorMessage(error);
    update(store, { ...message, status: 'failed', refusal });
  }
}

/** One at a time, so that messages arrive in the order they were written. */
let queue = Promise.resolve();

/** Shows a message at once and sends it. Sending it again is safe. */
export function deliver(
  message: Omit<Outgoing, 'status' | 'refusal'>
): Promise<void> {
  const store = unsentStore();
  const sending: Outgoing = {
    ...message,
    status: 'sending',
    refusal: undefined,
  };
  store.setState(({ outbox }) => ({
    outbox: [
      ...outbox.filter(({ clientId }) => clientId !== sending.clientId),
      sending,
    ],
  }));
  queue = queue.then(() => post(store, sending));
  return queue;
}
