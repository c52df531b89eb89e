import { auditStateLabels, type AuditSummary } from '@treile/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { auditStateTones } from '@/constants/Tones';

interface AuditBadgesProps {
  audit: AuditSummary;
}

export function AuditBadges({ audit }: AuditBadgesProps): ReactElement {
  return (
    <>
      {audit.supersededAt ? (
        <Badge label="Reemplazada" />
      ) : (
        <Badge label={auditStateLabels[audit.state]} tone={auditStateTones[audit.state]} />
      )}
      {audit.version > 1 && <Badge label={`Versión ${audit.version}`} />}
      {audit.archivedAt && <Badge label="Archivada" icon="archive" />}
      <SyncBadge recordId={audit.id} />
    </>
  );
}
