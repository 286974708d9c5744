import { useQueryClient } from '@tanstack/react-query';
import type { Message } from '@trayecto/domain/messages/message';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '@/services/newId';
import { deliver, dropOutgoing } from '@/services/outbox';
import { unsentStore, type Outgoing } from '@/services/unsent';
import { conversationKey } from './useConversations';
import { threadKey } from './useThread';

export function useDraft(conversationId: string): string {
  return useStore(unsentStore(), ({ drafts }) => drafts[conversationId] ?? '');
}

export function useOutbox(conversationId: string): Outgoing[] {
  return useStore(
    unsentStore(),
    useShallow(({ outbox }) =>
      outbox.filter(message => message.conversationId === conversationId)
    )
  );
}

/** Lets go of what a poll has brought back, even if its own reply was lost. */
export function useSettleOutbox(outbox: Outgoing[], polled: Message[]): void {
  useEffect(() => {
    const arrived = outbox
      .map(({ clientId }) => clientId)
      .filter(clientId => polled.some(each => each.clientId === clientId));
    if (arrived.length > 0) dropOutgoing(arrived);
  }, [outbox, polled]);
}

interface Sender {
  send: (text: string) => void;
  retry: (message: Outgoing) => void;
}

export function useSender(conversationId: string): Sender {
  const client = useQueryClient();

  async function dispatch(text: string, clientId: string): Promise<void> {
    const writtenAt = new Date().toISOString();
    await deliver({ conversationId, clientId, text, writtenAt });
    // A refusal often means a block or a deleted account, which the heading tells.
    for (const keyOf of [threadKey, conversationKey])
      void client.invalidateQueries({ queryKey: keyOf(conversationId) });
  }

  return {
    send: text => void dispatch(text.trim(), newId()),
    retry: ({ text, clientId }) => void dispatch(text, clientId),
  };
}
