import { readinessLabels, type ReadinessItem, type ReadinessStatus } from '@treile/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/Colors';

export const readinessTones: Record<ReadinessStatus, Tone> = {
  missing: 'danger',
  expired: 'caution',
  check_on_site: 'info',
  evidenced: 'success',
  not_applicable: 'neutral',
};

export function StatusBadge({ status }: Pick<ReadinessItem, 'status'>): ReactElement {
  return <Badge label={readinessLabels[status]} tone={readinessTones[status]} />;
}
