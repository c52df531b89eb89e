import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Timeline, type TimelineProps } from './Timeline';

interface TimelineDialogProps extends TimelineProps {
  onClose: () => void;
}

export function TimelineDialog({ onClose, ...timeline }: TimelineDialogProps): ReactElement {
  return (
    <Dialog title="Historial" onClose={onClose}>
      <Timeline {...timeline} />
    </Dialog>
  );
}
