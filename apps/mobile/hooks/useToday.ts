import { useSyncExternalStore } from 'react';
import type { Day } from '@trayecto/domain/common/day';
import { madridDay } from '@trayecto/domain/common/madrid';

function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

const today = (): Day => madridDay(new Date());

/** Today in Madrid. It moves on if the app stays open past midnight. */
export function useToday(): Day {
  return useSyncExternalStore(everyMinute, today);
}
