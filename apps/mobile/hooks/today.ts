import type { Day, Instant } from '@treile/domain';
import { useSyncExternalStore } from 'react';
import { now, today } from '@/services/clock';

function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

/** Today in Chile. A screen that stays open overnight follows the date. */
export function useToday(): Day {
  return useSyncExternalStore(everyMinute, today);
}

export function useMinute(): Instant {
  return useSyncExternalStore(everyMinute, () => `${now().slice(0, 16)}:59.999Z`);
}
