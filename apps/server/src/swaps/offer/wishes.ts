import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/types';
import { closeSpells } from '../spells';
import { swapOffers, swapWishes } from '../tables';

/** Call it in the transaction that changed the offers which `which` selects. */
export async function rewriteWishes(tx: Db, which: SQL): Promise<void> {
  await tx.execute(sql`
    delete from ${swapWishes}
    where offer_id in (select id from ${swapOffers} where ${which})`);
  await tx.execute(sql`
    insert into ${swapWishes}
      (offer_id, target, uid, body, specialty, province, kind, place, updated_at)
    select id, unnest(desired_provinces), uid, body, specialty, province,
      coalesce(post_kind, ''), coalesce(municipality, province), updated_at
    from ${swapOffers} where status = 'active' and ${which}`);
  await closeSpells(tx, which);
}
