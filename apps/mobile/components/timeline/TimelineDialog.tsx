import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Timeline } from './Timeline';

interface TimelineDialogProps {
  entityId: string;
  onClose: () => void;
}

export function TimelineDialog({ entityId, onClose }: TimelineDialogProps): ReactElement {
  return (
    <Dialog title="Historial" onClose={onClose}>
      <Timeline entityId={entityId} />
    </Dialog>
  );
}
