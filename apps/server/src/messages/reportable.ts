import { and, eq } from 'drizzle-orm';
import type { Reportable } from '../moderation/reportable';
import { memberGone } from './errors';
import { members, messages } from './tables';

/** Only a member can report a message, and editors get that one message alone. */
export const reportableMessage: Reportable = {
  async snapshot({ db }, reporterUid, id) {
    const [message] = await db
      .select({ authorUid: messages.senderUid, text: messages.text })
      .from(messages)
      .innerJoin(members, eq(members.conversationId, messages.conversationId))
      .where(and(eq(messages.id, id), eq(members.uid, reporterUid)));
    if (!message) return null;
    const { authorUid, text } = message;
    if (!authorUid) throw memberGone();
    return { authorUid, text };
  },
};
