import { shorten } from '@trayecto/domain/common/text';
import { and, eq } from 'drizzle-orm';
import { notifyAudience, SHARES } from '../../notifications/audience';
import type { Job } from '../../platform/jobs';
import { calls } from '../tables';

const NOTICE_LENGTH = 160;

/** Tells a call's province. The key makes a second run, after a crash, harmless. */
export const announceCall: Job<{ id: string }> = {
  name: 'announce-call',
  async run(ctx, { id }) {
    // Withdrawn before anyone was told: publishing it again must still tell them.
    await ctx.db
      .update(calls)
      .set({ isAnnounced: false })
      .where(and(eq(calls.id, id), eq(calls.status, 'draft')));
    const [call] = await ctx.db.select().from(calls).where(eq(calls.id, id));
    if (!call?.isAnnounced) return;
    // In shares, so that no inbox stays locked while a whole region is told.
    for (const share of SHARES)
      await notifyAudience(
        ctx,
        ctx.db,
        { province: call.province, share },
        {
          kind: 'call',
          title: shorten(call.title, NOTICE_LENGTH),
          targetId: id,
          dedupeKey: `call:${id}`,
        }
      );
  },
};
