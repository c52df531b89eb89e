import { findingState, findingStateLabels, type Finding } from '@treile/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { findingStateTones } from '@/constants/Tones';
import { useToday } from '@/hooks/today';

interface FindingStateBadgeProps {
  finding: Finding;
}

export function FindingStateBadge({ finding }: FindingStateBadgeProps): ReactElement {
  const state = findingState(finding, useToday());
  return (
    <>
      <Badge label={findingStateLabels[state]} tone={findingStateTones[state]} />
      <SyncBadge recordId={finding.id} />
    </>
  );
}
