import { accidentStateLabels, claimDeadline, claimName, type AccidentSummary } from '@treile/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { accidentStateTones } from '@/constants/Tones';

interface AccidentBadgesProps {
  accident: AccidentSummary;
}

export function AccidentBadges({ accident }: AccidentBadgesProps): ReactElement {
  const { id, kind, state, fatal, criteria, version, archivedAt } = accident;
  return (
    <Row wrap>
      <Badge label={accidentStateLabels[state]} tone={accidentStateTones[state]} />
      {(fatal || criteria.length > 0) && <Badge label={fatal ? 'Fatal' : 'Grave'} tone="danger" />}
      {claimDeadline(accident) && <Badge label={`Falta la ${claimName(kind)}`} tone="caution" />}
      {version > 1 && <Badge label={`Versión ${version}`} />}
      {archivedAt && <Badge label="Archivado" />}
      <SyncBadge recordId={id} />
    </Row>
  );
}
