import { randomUUID } from 'node:crypto';
import { markRead } from '../../messages/markRead';
import { openConversation, type Pair } from '../../messages/open';
import { sendMessage } from '../../messages/send';
import { createClock, MINUTE_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';

const PAUSE_MS = 7 * MINUTE_MS;

/** The two take turns, `pair.uid` first. The last line is left unread. */
export async function seedConversation(
  ctx: Context,
  pair: Pair,
  lines: string[]
): Promise<string> {
  const { id } = await openConversation(ctx, pair);
  for (const [index, text] of lines.entries()) {
    const sender = index % 2 === 0 ? pair.uid : pair.otherUid;
    const sentAt = ctx.clock.fromNow((index - lines.length) * PAUSE_MS);
    const then = { ...ctx, clock: createClock(() => sentAt.getTime()) };
    await markRead(then, sender, id, index);
    await sendMessage(then, sender, id, { clientId: randomUUID(), text });
  }
  return id;
}
