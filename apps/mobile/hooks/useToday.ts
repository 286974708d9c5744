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

const thisMinute = (): number => Math.floor(Date.now() / 60_000) * 60_000;

/** The time, to the minute. It moves on while the screen is open. */
export function useNow(): Date {
  return new Date(useSyncExternalStore(everyMinute, thisMinute));
}
