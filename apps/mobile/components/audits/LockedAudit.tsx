import { dotted, type Audit } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { ProofCard } from '@/components/signing/ProofCard';
import { TimelineDialog } from '@/components/timeline/TimelineDialog';
import { archiveAction } from '@/components/ui/archiveAction';
import type { Action } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { useCan } from '@/hooks/account';
import { useDesktop } from '@/hooks/appearance';
import { startVersion } from '@/hooks/audits';
import { useNames } from '@/hooks/companies';
import { confirm } from '@/services/confirm';
import { toast } from '@/services/toast';
import { AuditColumns } from './AuditColumns';
import { AuditResult } from './AuditResult';
import { Checklist } from './Checklist';

interface LockedAuditProps {
  audit: Audit;
}

/** A signed audit, or any audit for a role that only reads. */
export function LockedAudit({ audit }: LockedAuditProps): ReactElement {
  const nameOf = useNames();
  const desktop = useDesktop();
  const mayEdit = useCan('audits.edit');
  const [showTimeline, setShowTimeline] = useState(false);

  const goOn: Action = audit.nextId
    ? { label: 'Ver versión siguiente', icon: 'version', onPress: () => router.push(`/audits/${audit.nextId}`) }
    : {
        label: 'Crear nueva versión',
        icon: 'version',
        onPress: async () => router.push(`/audits/${await startVersion(audit)}`),
      };
  const offerVersion = async (): Promise<void> => {
    const message =
      'Sus respuestas ya no se pueden cambiar. Los cambios van en una nueva versión, y ambas quedan disponibles.';
    if (await confirm({ title: 'Esta auditoría está firmada', message, accept: goOn.label })) await goOn.onPress();
  };

  const summary = (
    <Column>
      {audit.supersededAt && <Notice tone="warning" text="Una versión más reciente reemplaza a esta." />}
      <AuditResult audit={audit} />
      {audit.state === 'signed' && (
        <ProofCard proof={audit.proof} title="Informe de auditoría" version={audit.version} />
      )}
    </Column>
  );
  return (
    <Screen
      title={audit.title}
      subtitle={dotted(nameOf(audit.siteId), audit.subject)}
      parent="/audits"
      actions={[(mayEdit || audit.nextId !== null) && goOn]}
      menu={[
        { label: 'Historial', icon: 'history', onPress: () => setShowTimeline(true) },
        audit.previousId !== null && {
          label: 'Ver versión anterior',
          icon: 'file',
          onPress: () => router.push(`/audits/${audit.previousId}`),
        },
        mayEdit && audit.proof && archiveAction('audits', audit),
      ]}
    >
      <AuditColumns auditId={audit.id} aside={desktop && summary}>
        <Checklist
          auditId={audit.id}
          items={audit.items}
          header={desktop ? undefined : summary}
          locked={{
            answers: audit.answers,
            onPress: mayEdit ? () => void offerVersion().catch(toast.failure) : undefined,
          }}
        />
      </AuditColumns>
      {showTimeline && <TimelineDialog entityId={audit.id} onClose={() => setShowTimeline(false)} />}
    </Screen>
  );
}
