import { dotted, formatInstant, type VersionSummary } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { LinkCard } from '@/components/ui/LinkCard';
import { useNames } from '@/hooks/companies';

interface VersionsDialogProps {
  versions: VersionSummary[];
  onClose: () => void;
}

export function VersionsDialog({ versions, onClose }: VersionsDialogProps): ReactElement {
  const nameOf = useNames();
  const open = (id: string): void => {
    onClose();
    router.push(`/iper-versions/${id}`);
  };
  return (
    <Dialog title="Versiones publicadas" onClose={onClose}>
      {versions.length === 0 && <AppText muted>Esta matriz aún no se publica.</AppText>}
      {versions.map(({ id, version, reason, publishedAt, publishedBy }) => (
        <LinkCard
          key={id}
          title={`Versión ${version}: ${reason}`}
          detail={dotted(nameOf(publishedBy), formatInstant(publishedAt))}
          onPress={() => open(id)}
        />
      ))}
    </Dialog>
  );
}
