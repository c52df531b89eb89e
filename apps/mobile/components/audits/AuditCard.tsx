import { chileDay, counted, dotted, formatDay, type AuditSummary } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { useNames } from '@/hooks/companies';
import { AuditBadges } from './AuditBadges';
import { complianceText, progressText } from './wording';

interface AuditCardProps {
  audit: AuditSummary;
}

export function AuditCard({ audit }: AuditCardProps): ReactElement {
  const nameOf = useNames();
  return (
    <>
      <Row top>
        <TwoLines title={audit.title} detail={dotted(nameOf(audit.siteId), audit.subject)} />
        <AppText variant="heading">{complianceText(audit)}</AppText>
      </Row>
      <Row wrap>
        <AuditBadges audit={audit} />
        <AppText variant="small" muted>
          {dotted(
            formatDay(chileDay(audit.startedAt)),
            audit.state !== 'signed' && progressText(audit),
            audit.failCount > 0 && counted(audit.failCount, 'hallazgo'),
          )}
        </AppText>
      </Row>
    </>
  );
}
