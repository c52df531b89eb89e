import { severityLabels, type Severity } from '@treile/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { severityTones } from '@/constants/Tones';

interface SeverityBadgeProps {
  severity: Severity;
}

export function SeverityBadge({ severity }: SeverityBadgeProps): ReactElement {
  return <Badge label={`Gravedad ${severityLabels[severity].toLowerCase()}`} tone={severityTones[severity]} />;
}
