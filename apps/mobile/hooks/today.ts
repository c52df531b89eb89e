import type { Day } from '@treile/domain';
import { useSyncExternalStore } from 'react';
import { today } from '@/services/clock';

function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

/** Today in Chile. A screen that stays open overnight follows the date. */
export function useToday(): Day {
  return useSyncExternalStore(everyMinute, today);
}
