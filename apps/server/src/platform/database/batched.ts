import DataLoader from 'dataloader';
import { oncePerSession } from './prepared';
import type { Db } from './types';

const MAX_ASKS = 100;

/**
 * For what every phone asks all the time: the asks of one turn of the event
 * loop share a query. Nothing is remembered, so no answer is ever stale.
 * `answerAll` gives one answer for each ask, in order.
 */
export function batched<Ask, Answer>(
  answerAll: (db: Db, asks: readonly Ask[]) => Promise<Answer[]>
): (db: Db, ask: Ask) => Promise<Answer> {
  const loaderOf = oncePerSession(
    db =>
      new DataLoader<Ask, Answer>(asks => answerAll(db, asks), {
        cache: false,
        maxBatchSize: MAX_ASKS,
        batchScheduleFn: send => setImmediate(send),
      })
  );
  return (db, ask) => loaderOf(db).load(ask);
}
