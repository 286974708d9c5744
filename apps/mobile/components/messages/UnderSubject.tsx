import type { Conversation } from '@trayecto/domain/messages/conversation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { SubjectBar } from './SubjectBar';

/** The subject's bar and about two messages. */
const ROOM_FOR_SUBJECT = 160;

interface UnderSubjectProps {
  conversation: Conversation;
  children: ReactNode;
}

/** The subject gives way to the messages when a keyboard and a long draft leave little room. */
export function UnderSubject({
  conversation,
  children,
}: UnderSubjectProps): ReactElement {
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <Column
      fill
      onLayout={({ nativeEvent }) =>
        setHasRoom(nativeEvent.layout.height >= ROOM_FOR_SUBJECT)
      }
    >
      {hasRoom && <SubjectBar conversation={conversation} />}
      {children}
    </Column>
  );
}
