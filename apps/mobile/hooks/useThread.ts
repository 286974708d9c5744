import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  fetchNewer,
  fetchOlder,
  joinRuns,
  type Thread,
} from '@/services/thread';
import { INBOX_KEY, POLL_MS } from './useConversations';
import { useWrite } from './useWrite';

export const threadKey = (id: string): string[] => ['thread', id];

/**
 * A conversation's messages, polled while its screen is in front. Only polls add
 * new ones: a sent message could lie past one of the other's that is yet to come.
 */
export function useThread(id: string): UseQueryResult<Thread> {
  const client = useQueryClient();
  const queryKey = threadKey(id);

  async function poll(): Promise<Thread> {
    const known = client.getQueryData<Thread>(queryKey);
    const newest = known?.messages[0];
    if (!known || !newest) return fetchOlder(id);
    const newer = await fetchNewer(id, newest.id);
    // An older page may have arrived meanwhile.
    const thread = client.getQueryData<Thread>(queryKey) ?? known;
    return { ...thread, messages: joinRuns(newer, thread.messages) };
  }

  return useQuery({
    queryKey,
    async queryFn() {
      const seen = client.getQueryData<Thread>(queryKey)?.messages[0]?.id;
      const thread = await poll();
      // The server counts what it has handed over as read.
      if (thread.messages[0]?.id !== seen)
        void client.invalidateQueries({ queryKey: INBOX_KEY });
      return thread;
    },
    enabled: useIsFocused(),
    refetchInterval: POLL_MS,
    staleTime: 0,
  });
}

export interface OlderMessages {
  exist: boolean;
  load: () => void;
  isLoading: boolean;
}

export function useOlderMessages(
  id: string,
  { olderCursor }: Thread
): OlderMessages {
  const client = useQueryClient();
  const { run, isPending } = useWrite(async (cursor: string) => {
    const older = await fetchOlder(id, cursor);
    client.setQueryData<Thread>(threadKey(id), thread =>
      thread?.olderCursor === cursor
        ? { ...older, messages: joinRuns(thread.messages, older.messages) }
        : thread
    );
  });
  return {
    exist: olderCursor !== null,
    load() {
      if (olderCursor && !isPending) run(olderCursor);
    },
    isLoading: isPending,
  };
}
