import { signingStateLabels, type SignableRecord } from '@treile/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { signingTones } from '@/constants/Tones';

interface SigningBadgesProps {
  record: SignableRecord;
}

export function SigningBadges({
  record: { id, state, version, supersededAt, archivedAt },
}: SigningBadgesProps): ReactElement {
  return (
    <>
      {supersededAt ? (
        <Badge label="Reemplazado" />
      ) : (
        <Badge label={signingStateLabels[state]} tone={signingTones[state]} />
      )}
      {version > 1 && <Badge label={`Versión ${version}`} />}
      {archivedAt && <Badge label="Archivado" icon="archive" />}
      <SyncBadge recordId={id} />
    </>
  );
}
