import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useHasUnsentWork, useRefusedWrite } from '@/hooks/sync';

interface SyncBadgeProps {
  recordId: string;
}

/** Marks any record that has work waiting or refused. */
export function SyncBadge({ recordId }: SyncBadgeProps): ReactElement | null {
  const unsent = useHasUnsentWork(recordId);
  if (useRefusedWrite(recordId)) return <Badge label="Rechazado" tone="danger" icon="problem" />;
  return unsent ? <Badge label="Por enviar" tone="warning" icon="upload" /> : null;
}
