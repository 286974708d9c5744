import { shorten } from '@trayecto/domain/common/text';
import { and, eq } from 'drizzle-orm';
import { notifyAudience } from '../../notifications/notify';
import { inTransaction } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { calls } from '../tables';

const NOTICE_LENGTH = 160;

/** Tells a call's province. The key makes a second run, after a crash, harmless. */
export const announceCall: Job<{ id: string }> = {
  name: 'announce-call',
  run: (outer, { id }) =>
    inTransaction(outer, async ctx => {
      // Withdrawn before anyone was told: publishing it again must still tell them.
      await ctx.db
        .update(calls)
        .set({ isAnnounced: false })
        .where(and(eq(calls.id, id), eq(calls.status, 'draft')));
      const [call] = await ctx.db.select().from(calls).where(eq(calls.id, id));
      if (!call?.isAnnounced) return;
      await notifyAudience(
        ctx,
        ctx.db,
        { province: call.province },
        {
          kind: 'call',
          title: shorten(call.title, NOTICE_LENGTH),
          targetId: id,
          dedupeKey: `call:${id}`,
        }
      );
    }),
};
