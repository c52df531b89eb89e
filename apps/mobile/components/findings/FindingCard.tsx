import { chileDay, describeDeadline, dotted, formatDay, type Finding } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { useNames } from '@/hooks/companies';
import { useToday } from '@/hooks/today';
import { FindingStateBadge } from './FindingStateBadge';
import { SeverityBadge } from './SeverityBadge';

interface FindingCardProps {
  finding: Finding;
}

export function FindingCard({ finding }: FindingCardProps): ReactElement {
  const nameOf = useNames();
  const today = useToday();
  return (
    <>
      <Row>
        <TwoLines
          title={finding.description}
          detail={dotted(finding.siteId && nameOf(finding.siteId), nameOf(finding.ownerId))}
        />
      </Row>
      <Row wrap gap={6}>
        <FindingStateBadge finding={finding} />
        <SeverityBadge severity={finding.severity} />
        <AppText variant="small" muted>
          {finding.closedAt ? formatDay(chileDay(finding.closedAt)) : describeDeadline(finding.dueDate, today)}
        </AppText>
      </Row>
    </>
  );
}
