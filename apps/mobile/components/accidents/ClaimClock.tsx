import { claimDeadline, claimName, describeClock, formatInstant, type Accident } from '@treile/domain';
import type { ReactElement } from 'react';
import type { Actions } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMinute } from '@/hooks/today';

interface ClaimClockProps {
  accident: Accident;
  action: Actions[number];
}

export function ClaimClock({ accident, action }: ClaimClockProps): ReactElement | null {
  const minute = useMinute();
  const deadline = claimDeadline(accident);
  if (!deadline) return null;
  return (
    <Notice
      icon="clock"
      tone={deadline < minute ? 'danger' : 'caution'}
      text={`${claimName(accident.kind)}: ${describeClock(deadline, minute).toLowerCase()}. El plazo para enviarla a la mutualidad es el ${formatInstant(deadline)}.`}
      actions={[action]}
    />
  );
}
