import type {
  Notification,
  NotificationKind,
} from '@trayecto/domain/notifications/schemas';
import { sql } from 'drizzle-orm';
import { batched } from '../platform/database/batched';
import { givenList, prepared } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import { notifications } from './tables';

interface Ask {
  uid: string;
  from: number;
  rows: number;
}

type Reader = (db: Db, ask: Ask) => Promise<Notification[]>;

/** A teacher's notifications to one side of a number, the nearest first. */
function readerOf(side: 'older' | 'newer'): Reader {
  const isBeyond = sql.raw(side === 'older' ? '<' : '>');
  const inOrder = sql.raw(side === 'older' ? 'number desc' : 'number');
  const pages = prepared(db =>
    db
      .select({
        turn: sql<number>`turn::int`,
        id: sql<string>`number::text as id`,
        kind: sql<NotificationKind>`kind`,
        title: sql<string>`title`,
        targetId: sql<string | null>`target_id`,
        createdAt: sql`created_at`.mapWith(text =>
          new Date(text).toISOString()
        ),
      })
      .from(
        sql`unnest(${givenList('uids', 'uuid')}, ${givenList('marks', 'int')},
          ${givenList('sizes', 'int')}) with ordinality as asked (teacher, mark, size, turn),
        lateral (select * from ${notifications}
          where uid = teacher and number ${isBeyond} mark
          order by ${inOrder} limit size) as page`
      )
      .orderBy(inOrder)
      .prepare(`${side}_notifications`)
  );
  return batched(async (db, asks) => {
    const rows = await pages(db).execute({
      uids: asks.map(ask => ask.uid),
      marks: asks.map(ask => ask.from),
      sizes: asks.map(ask => ask.rows),
    });
    const answers = asks.map((): Notification[] => []);
    for (const { turn, id, kind, title, targetId, createdAt } of rows)
      answers[turn - 1]!.push({ id, kind, title, targetId, createdAt });
    return answers;
  });
}

export const olderThan = readerOf('older');
export const newerThan = readerOf('newer');
