import { describeIndicators, type Dashboard, type IndicatorName } from '@treile/domain';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { openPath } from '@/hooks/navigation';
import { FigureCard } from './FigureCard';

interface FigureCardsProps {
  dashboard: Dashboard;
  /** The grid of hours, at the same period. */
  hoursPath: string;
}

export function FigureCards({ dashboard, hoursPath }: FigureCardsProps): ReactElement {
  const period = `from=${dashboard.from}&to=${dashboard.to}`;
  const atWork = `/accidents?kind=work&${period}`;
  const paths: Record<IndicatorName, string> = {
    accidentRate: atWork,
    frequencyRate: atWork,
    severityRate: atWork,
    auditCompliancePct: `/audits?state=signed&${period}`,
    trainingCompletionPct: '/training-gaps?lacks=session',
    preventionTrainingPct: '/training-gaps',
    openActions: '/findings?state=pending&group=corrective',
    openAlerts: '/alerts?state=pending',
  };
  return (
    <Row wrap gap={12}>
      {Object.entries(describeIndicators(dashboard)).map(([name, indicator]) => (
        <FigureCard
          key={name}
          indicator={indicator}
          onPress={() => openPath(indicator.value === null ? hoursPath : paths[name as IndicatorName])}
        />
      ))}
    </Row>
  );
}
