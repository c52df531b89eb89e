import { alertKindLabels, alertStateLabels, type Alert } from '@treile/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { alertStateTones } from '@/constants/Tones';
import { useIsLocalOnly } from '@/hooks/sync';

interface AlertBadgesProps {
  alert: Alert;
}

export function AlertBadges({ alert: { id, kind, state } }: AlertBadgesProps): ReactElement {
  const isLocalOnly = useIsLocalOnly(id);
  return (
    <Row wrap>
      <Badge label={alertKindLabels[kind]} icon={kind === 'medical' ? 'medical' : 'alert'} />
      {isLocalOnly ? (
        <Badge label="Sin enviar" tone="danger" icon="upload" />
      ) : (
        <Badge label={alertStateLabels[state]} tone={alertStateTones[state]} />
      )}
    </Row>
  );
}
