import type { Conversation } from '@trayecto/domain/messages/conversation';
import type { Message } from '@trayecto/domain/messages/message';
import { useMemo, type ReactElement } from 'react';
import { useProfile } from '@/hooks/useAccount';
import { useOlderMessages } from '@/hooks/useThread';
import { useOutbox, useSettleOutbox } from '@/hooks/useUnsent';
import type { Thread } from '@/services/thread';
import { threadRows } from '@/utils/threadRows';
import { MessageList } from './MessageList';
import { Openers } from './Openers';

interface ThreadBodyProps {
  conversation: Conversation;
  thread: Thread;
  onPick: (message: Message) => void;
}

export function ThreadBody({
  conversation,
  thread,
  onPick,
}: ThreadBodyProps): ReactElement {
  const { id, state, other } = conversation;
  const { uid } = useProfile();
  const outbox = useOutbox(id);
  const older = useOlderMessages(id, thread);
  useSettleOutbox(outbox, thread.messages);
  const rows = useMemo(
    () => threadRows(thread.messages, outbox, uid),
    [thread.messages, outbox, uid]
  );
  if (rows.length === 0 && state === 'open')
    return <Openers conversation={conversation} />;
  return (
    <MessageList
      rows={rows}
      older={older}
      onPick={other.uid ? onPick : undefined}
    />
  );
}
