import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from './accountStorage';
import { currentSession } from './session';

/** A message from the tap on "send" until a poll brings it back. */
export interface Outgoing {
  clientId: string;
  conversationId: string;
  text: string;
  writtenAt: string;
  status: 'sending' | 'sent' | 'failed';
  /** Why it failed, when the server said. */
  refusal?: string;
}

export interface Unsent {
  /** By conversation. */
  drafts: Record<string, string>;
  outbox: Outgoing[];
}

export type UnsentStore = StoreApi<Unsent>;

/** If the app dies now, what was on its way must come back with a retry. */
function toStored({ drafts, outbox }: Unsent): Unsent {
  return {
    drafts,
    outbox: outbox
      .filter(({ status }) => status !== 'sent')
      .map(message => ({ ...message, status: 'failed' })),
  };
}

function openStore(uid: string | null): UnsentStore {
  return createStore(
    persist((): Unsent => ({ drafts: {}, outbox: [] }), {
      name: 'unsent',
      storage: createJSONStorage(() => accountStorage(uid)),
      partialize: toStored,
    })
  );
}

let open: { session: unknown; store: UnsentStore } | undefined;

/** What the signed-in teacher has written and the server may not have. */
export function unsentStore(): UnsentStore {
  const session = currentSession();
  if (!open || open.session !== session)
    open = { session, store: openStore(session?.uid ?? null) };
  return open.store;
}

export function saveDraft(conversationId: string, text: string): void {
  unsentStore().setState(state => {
    const drafts = { ...state.drafts, [conversationId]: text };
    if (!text) delete drafts[conversationId];
    return { drafts };
  });
}
