import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Timeline } from './Timeline';

interface TimelineCardProps {
  entityId: string;
}

export function TimelineCard({ entityId }: TimelineCardProps): ReactElement {
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        Historial
      </AppText>
      <Timeline entityId={entityId} />
    </Card>
  );
}
