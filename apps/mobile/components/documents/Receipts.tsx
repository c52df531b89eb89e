import { counted, formatNumber, type DocumentReceipt, type LibraryDocument } from '@treile/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { UnsignedBatch } from '@/components/signing/UnsignedBatch';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useHandouts } from '@/hooks/notices';
import { useRead } from '@/hooks/records';
import { useRoster } from '@/hooks/workers';
import { refreshFieldPack } from '@/services/queryClient';
import { HandOutDialog } from './HandOutDialog';

interface ReceiptsProps {
  document: LibraryDocument;
}

export function Receipts({ document: { id, version } }: ReceiptsProps): ReactElement | null {
  const roster = useRoster();
  const { data } = useRead<{ items: DocumentReceipt[] }>(`/documents/${id}/receipts`);
  const handout = useHandouts().find((each) => each.id === id && each.version === version);
  const [asking, setAsking] = useState(false);
  useEffect(() => {
    if (!handout) void refreshFieldPack();
  }, [handout, version]);
  if (roster.length === 0) return null;
  const asked = new Set(data?.items.map(({ workerId }) => workerId));
  const signedIds = new Set(data?.items.filter(({ state }) => state === 'signed').map(({ workerId }) => workerId));
  const signed = roster.filter((worker) => signedIds.has(worker.id)).length;
  return (
    <Section
      title="Recepción"
      action={handout && { label: 'Pedir firmas', icon: 'sign', onPress: () => setAsking(true) }}
    >
      {data && (
        <AppText
          muted
        >{`${formatNumber(signed)} de ${counted(roster.length, 'persona')} con la versión ${version} recibida. Cada comprobante queda en la ficha de quien firma.`}</AppText>
      )}
      <UnsignedBatch<DocumentReceipt> kind="document_receipt" only={({ documentId }) => documentId === id} />
      {asking && handout && (
        <HandOutDialog
          handout={handout}
          workerIds={roster.map((worker) => worker.id).filter((workerId) => !asked.has(workerId))}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
