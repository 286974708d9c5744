import type { Day } from '@trayecto/domain/common/day';
import { madridDay } from '@trayecto/domain/common/madrid';
import type { Message } from '@trayecto/domain/messages/message';
import type { Outgoing } from '@/services/unsent';

interface Line {
  key: string;
  text: string;
  at: Date;
  isMine: boolean;
  message?: Message;
  outgoing?: Outgoing;
}

export interface ThreadRow extends Line {
  /** Set on the first message of each day. */
  opensDay: Day | null;
  /** Whether the message above is another person's or another day's. */
  opensTurn: boolean;
}

/** What a thread draws, newest first: unsent messages, then those of the server. */
export function threadRows(
  polled: Message[],
  outbox: Outgoing[],
  myUid: string
): ThreadRow[] {
  const stored = polled.map((message): Line => {
    const isMine = message.senderUid === myUid;
    // One's own keep their key from the outbox, so their bubble is not redrawn.
    const key = (isMine && message.clientId) || message.id;
    const at = new Date(message.sentAt);
    return { key, text: message.text, at, isMine, message };
  });
  const keys = new Set(stored.map(({ key }) => key));
  const waiting = outbox
    .filter(({ clientId }) => !keys.has(clientId))
    .map((outgoing): Line => {
      const { clientId: key, text, writtenAt } = outgoing;
      return { key, text, at: new Date(writtenAt), isMine: true, outgoing };
    });

  const lines = [...waiting.reverse(), ...stored];
  return lines.map((line, index) => {
    const above = lines[index + 1];
    const day = madridDay(line.at);
    // Unsent ones come last whatever their age, and must not turn the days back.
    const isNewDay = !above || madridDay(above.at) < day;
    return {
      ...line,
      opensDay: isNewDay ? day : null,
      opensTurn: isNewDay || above.isMine !== line.isMine,
    };
  });
}
