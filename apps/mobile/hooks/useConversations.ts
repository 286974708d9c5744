import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ContactInput,
  Conversation,
  Unread,
} from '@trayecto/domain/messages/conversation';
import { router, useIsFocused } from 'expo-router';
import { api } from '@/services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

export const POLL_MS = 10_000;
/** For what changes seldom, or is only glanced at. */
const SLOW_POLL_MS = 30_000;

/** The list and the badge, which change together. */
export const INBOX_KEY = ['inbox'];
export const conversationKey = (id: string): string[] => ['conversation', id];

export function useConversations(): PagedQuery<Conversation> {
  const isFocused = useIsFocused();
  return usePagedQuery({
    key: [...INBOX_KEY, 'list'],
    url: '/conversations',
    params: { hideUnused: true },
    // Out of sight it loads once, to have something to open with.
    enabled: query => isFocused || !query.isFetched(),
    refetchInterval: POLL_MS,
    staleTime: 0,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...INBOX_KEY, 'unread'],
    queryFn: () => api.get<Unread>('/conversations/unread'),
    refetchInterval: SLOW_POLL_MS,
  });
  return data?.unreadCount ?? 0;
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: conversationKey(id),
    queryFn: () => api.get<Conversation>(`/conversations/${id}`),
    enabled: useIsFocused(),
    refetchInterval: SLOW_POLL_MS,
  });
}

/** Shows a conversation whose heading is known already, so it draws at once. */
export function useShowConversation(): (conversation: Conversation) => void {
  const client = useQueryClient();
  return conversation => {
    const { id } = conversation;
    client.setQueryData(conversationKey(id), conversation);
    router.navigate({ pathname: '/messages/[id]', params: { id } });
  };
}

interface Contact {
  open: (input: ContactInput) => void;
  isPending: boolean;
}

/** Opens the one conversation with a teacher about an offer or a route. */
export function useContact(): Contact {
  const show = useShowConversation();
  const { run, isPending } = useWrite((input: ContactInput) =>
    api.post<Conversation>('/conversations', input)
  );
  return { open: input => run(input, show), isPending };
}
