import { daysBetween, describeDeadline, DUE_SOON_DAYS, type Day } from '@treile/domain';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/today';
import { Badge } from './Badge';

interface DeadlineBadgeProps {
  due: Day;
  /** How many days ahead it turns yellow. */
  notice?: number;
}

export function DeadlineBadge({ due, notice = DUE_SOON_DAYS }: DeadlineBadgeProps): ReactElement {
  const today = useToday();
  const days = daysBetween(today, due);
  return (
    <Badge label={describeDeadline(due, today)} tone={days < 0 ? 'danger' : days <= notice ? 'warning' : 'neutral'} />
  );
}
