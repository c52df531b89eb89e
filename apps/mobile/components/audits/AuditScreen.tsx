import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { useCan } from '@/hooks/account';
import { useAudit } from '@/hooks/audits';
import { AuditEditor } from './AuditEditor';
import { LockedAudit } from './LockedAudit';

export function AuditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: audit, ...loading } = useAudit(id);
  const mayEdit = useCan('audits.edit');
  if (!audit) return <WaitingScreen title="Auditoría" parent="/audits" {...loading} />;
  return mayEdit && audit.state !== 'signed' ? (
    <AuditEditor key={id} audit={audit} />
  ) : (
    <LockedAudit key={id} audit={audit} />
  );
}
