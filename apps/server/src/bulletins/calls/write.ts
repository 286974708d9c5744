import { randomUUID } from 'node:crypto';
import type { Review } from '@trayecto/domain/bulletins/bulletin';
import {
  CLOSES_TOO_EARLY,
  closesTooEarly,
  type Call,
  type CallInput,
  type CallPatch,
} from '@trayecto/domain/bulletins/call';
import { isTueThu } from '@trayecto/domain/bulletins/publication';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found, invalid } from '../../platform/errors';
import { draftsAmong, GONE } from '../drafts';
import { calls } from '../tables';
import { termsOf } from '../terms';
import { announceCall } from './announce';
import { toCall } from './read';

// Each of these expects `ctx.db` to be a transaction, so that a call and the
// job that announces it are stored together or not at all.

async function save(
  { db, clock, jobs }: Context,
  { id, isAnnounced }: Pick<Call, 'id' | 'isAnnounced'>,
  input: CallInput
): Promise<Call> {
  const { title, summary, category, sourceRef, closesAt } = input;
  const { status = 'draft', publishedOn = clock.today() } = input;
  if (closesTooEarly(publishedOn, closesAt))
    throw invalid('closesAt', CLOSES_TOO_EARLY);

  const isDue = isTueThu(publishedOn) || input.notifyAnyway === true;
  const announces = status === 'published' && isDue && !isAnnounced;
  if (announces) await jobs.send(db, announceCall, { id });

  const facets = { status, category, province: input.province ?? null };
  const values = {
    ...facets,
    title,
    summary,
    sourceRef,
    publishedOn,
    closesAt: closesAt ? new Date(closesAt) : null,
    isAnnounced: isAnnounced || announces,
    terms: termsOf(`${title} ${summary}`, facets),
  };
  const rows = await db
    .insert(calls)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: calls.id, set: values })
    .returning();
  return toCall(found(rows));
}

/** `isAnnounced` stores it as one that teachers have already been told of. */
export function addCall(
  ctx: Context,
  input: CallInput,
  isAnnounced = false
): Promise<Call> {
  return save(ctx, { id: randomUUID(), isAnnounced }, input);
}

export async function changeCall(
  ctx: Context,
  id: string,
  patch: CallPatch
): Promise<Call> {
  const rows = await ctx.db
    .select()
    .from(calls)
    .where(eq(calls.id, id))
    .for('update');
  const call = toCall(found(rows, GONE));
  return save(ctx, call, { ...call, ...patch });
}

export async function publishCalls(
  ctx: Context,
  { ids, notifyAnyway }: Review
): Promise<number> {
  const drafts = await ctx.db
    .select()
    .from(calls)
    .where(draftsAmong(calls, ids))
    .orderBy(calls.id)
    .for('update');
  for (const call of drafts.map(toCall))
    await save(ctx, call, { ...call, status: 'published', notifyAnyway });
  return drafts.length;
}
