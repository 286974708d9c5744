import type { ContextType } from '@trayecto/domain/messages/conversation';
import { findProfile } from '../accounts/profiles';
import { notify, withdrawNotice } from '../notifications/notify';
import type { Context } from '../platform/context';

const ALERTS = {
  swap: { topic: 'swaps', title: 'Tienes mensajes nuevos sobre una permuta' },
  route: { topic: 'rides', title: 'Tienes mensajes nuevos sobre un viaje' },
} as const;

const keyOf = (conversationId: string): string =>
  `message:${conversationId.toLowerCase()}`;

/** One notification stands for all that is unread in a conversation. */
export async function raiseAlert(
  ctx: Context,
  uid: string,
  { id, contextType }: { id: string; contextType: ContextType }
): Promise<void> {
  const { topic, title } = ALERTS[contextType];
  if ((await findProfile(ctx.db, uid))?.notify[topic] === false) return;
  await notify(ctx, ctx.db, [uid], {
    kind: 'message',
    title,
    targetId: id,
    dedupeKey: keyOf(id),
  });
}

export function clearAlert(
  { db }: Context,
  uid: string,
  conversationId: string
): Promise<void> {
  return withdrawNotice(db, uid, keyOf(conversationId));
}
