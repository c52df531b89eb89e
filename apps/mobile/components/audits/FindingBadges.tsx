import { formatDayAndMonth, severityLabels, type Assignment } from '@treile/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { severityTones } from '@/constants/Tones';
import { useNames } from '@/hooks/companies';

interface FindingBadgesProps {
  finding: Assignment;
}

export function FindingBadges({ finding: { severity, ownerId, dueDate } }: FindingBadgesProps): ReactElement {
  return (
    <Row wrap gap={4} style={{ flexShrink: 1 }}>
      <Badge label={`Gravedad ${severityLabels[severity].toLowerCase()}`} tone={severityTones[severity]} />
      <Badge label={useNames()(ownerId)} />
      <Badge label={`Vence ${formatDayAndMonth(dueDate)}`} />
    </Row>
  );
}
