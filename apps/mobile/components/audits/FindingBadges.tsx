import { formatDayAndMonth, type Assignment } from '@treile/domain';
import type { ReactElement } from 'react';
import { SeverityBadge } from '@/components/findings/SeverityBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useNames } from '@/hooks/companies';

interface FindingBadgesProps {
  finding: Assignment;
}

export function FindingBadges({ finding: { severity, ownerId, dueDate } }: FindingBadgesProps): ReactElement {
  return (
    <Row wrap gap={4} style={{ flexShrink: 1 }}>
      <SeverityBadge severity={severity} />
      <Badge label={useNames()(ownerId)} />
      <Badge label={`Vence ${formatDayAndMonth(dueDate)}`} />
    </Row>
  );
}
