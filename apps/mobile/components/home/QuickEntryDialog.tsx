import { can, type Permission } from '@treile/domain';
import { useState, type ComponentType, type ReactElement } from 'react';
import { AccidentDialog } from '@/components/accidents/AccidentDialog';
import { AlertDialog } from '@/components/alerts/AlertDialog';
import { NewAuditDialog } from '@/components/audits/NewAuditDialog';
import { ObservationDialog } from '@/components/findings/ObservationDialog';
import { DeliveryDialog } from '@/components/ppe/DeliveryDialog';
import { TrainingDialog } from '@/components/training/TrainingDialog';
import { Column } from '@/components/ui/Column';
import { Dialog } from '@/components/ui/Dialog';
import { LinkCard } from '@/components/ui/LinkCard';
import type { IconName } from '@/constants/Icons';
import { useUser } from '@/hooks/account';

interface QuickEntryDialogProps {
  onClose: () => void;
}

interface EntryKind {
  title: string;
  icon: IconName;
  permission: Permission;
  Form: ComponentType<{ onClose: () => void }>;
}

const entryKinds: EntryKind[] = [
  { title: 'Auditoría o inspección', icon: 'audit', permission: 'audits.edit', Form: NewAuditDialog },
  { title: 'Hallazgo', icon: 'finding', permission: 'findings.edit', Form: ObservationDialog },
  { title: 'Alerta', icon: 'alert', permission: 'alerts.raise', Form: AlertDialog },
  { title: 'Accidente o incidente', icon: 'accident', permission: 'investigations.edit', Form: AccidentDialog },
  { title: 'Charla o capacitación', icon: 'training', permission: 'workers.edit', Form: TrainingDialog },
  { title: 'Entrega de EPP', icon: 'ppe', permission: 'workers.edit', Form: DeliveryDialog },
];

/** Lists the kinds of field record that the user's role may create, and opens the form of the selected one. */
export function QuickEntryDialog({ onClose }: QuickEntryDialogProps): ReactElement {
  const { role } = useUser();
  const [selectedKind, setSelectedKind] = useState<EntryKind>();
  if (selectedKind) return <selectedKind.Form onClose={onClose} />;
  return (
    <Dialog title="¿Qué va a registrar?" onClose={onClose}>
      <Column gap={8}>
        {entryKinds
          .filter(({ permission }) => can(role, permission))
          .map((kind) => (
            <LinkCard key={kind.title} title={kind.title} icon={kind.icon} onPress={() => setSelectedKind(kind)} />
          ))}
      </Column>
    </Dialog>
  );
}
