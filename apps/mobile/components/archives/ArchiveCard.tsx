import {
  chileDay,
  counted,
  dotted,
  formatDay,
  formatNumber,
  formatPeriod,
  formatSize,
  type Archive,
} from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { TimelineDialog } from '@/components/timeline/TimelineDialog';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { sendOnline } from '@/services/saveOnline';
import { sharing } from '@/services/sharing';
import { toast } from '@/services/toast';

interface ArchiveCardProps {
  /** Its collection in the API. */
  path: string;
  archive: Archive;
}

async function shareLink(url: string): Promise<void> {
  if ((await sharing.shareLink(url)) === 'copied')
    toast.success('Enlace copiado. Quien lo tenga puede descargar la carpeta.');
}

export function ArchiveCard({ path, archive }: ArchiveCardProps): ReactElement {
  const { id, companyId, workerId, name, size, done, total, failing, expiresAt } = archive;
  const [showsHistory, setShowsHistory] = useState(false);
  const link = async (): Promise<string> => (await sendOnline<{ url: string }>('post', `${path}/${id}/link`)).url;
  const standing =
    size === null
      ? `Preparando${total > 0 ? `: ${formatNumber(done)} de ${formatNumber(total)}` : '…'}`
      : dotted(counted(total, 'archivo'), formatSize(size), `Disponible hasta el ${formatDay(chileDay(expiresAt))}`);
  return (
    <Card roomy>
      <Row>
        <TwoLines title={name} detail={companyId && !workerId ? formatPeriod(archive) : undefined} />
        <IconButton label="Historial de descargas" icon="history" onPress={() => setShowsHistory(true)} />
      </Row>
      <AppText variant="small" muted>
        {standing}
      </AppText>
      {failing && (
        <Notice
          tone="danger"
          text="No se ha podido preparar. El servidor seguirá intentándolo."
          actions={[{ label: 'Reintentar', onPress: () => sendOnline('post', `${path}/${id}/retry`) }]}
        />
      )}
      {size === null ? (
        <Progress label="Avance" value={done / Math.max(1, total)} />
      ) : (
        <ButtonRow
          actions={[companyId !== null && { label: 'Compartir', icon: 'share', onPress: () => link().then(shareLink) }]}
          primary={{ label: 'Descargar', icon: 'download', onPress: () => link().then(sharing.downloadLink) }}
        />
      )}
      {showsHistory && <TimelineDialog entityId={id} onClose={() => setShowsHistory(false)} />}
    </Card>
  );
}
