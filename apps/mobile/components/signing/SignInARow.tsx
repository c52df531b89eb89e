import { counted } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { useLocalRecord } from '@/hooks/records';
import { signingTarget } from '@/hooks/signables';
import { enqueue } from '@/services/queue/enqueue';
import { toast } from '@/services/toast';
import { collectionOf } from '@/services/writes/signables';
import { localRecord } from '@/stores/records';
import type { HandOver } from '@/stores/session';
import { SignerDialog } from './SignerDialog';

interface SignInARowProps extends Pick<HandOver, 'records'> {
  onClose: () => void;
}

/** One person signs several records, one after another. Leaving keeps the rest waiting for their signature. */
export function SignInARow({ records, onClose }: SignInARowProps): ReactElement | null {
  const [turn, setTurn] = useState(0);
  const { kind = 'risk_notice', id = '' } = records[turn] ?? {};
  const record = useLocalRecord(collectionOf(kind), id);
  const signer = record?.signers[0];
  if (!record || !signer) return null;
  const goOn = async (): Promise<void> => {
    if (!localRecord(collectionOf(kind), id)?.signers[0]?.signedAt) return onClose();
    if (kind === 'training_session')
      await enqueue('training_session.close', signingTarget({ kind, record }), { absentIds: [] });
    if (turn + 1 < records.length) return setTurn(turn + 1);
    toast.success(`${counted(records.length, 'registro firmado', 'registros firmados')}.`);
    onClose();
  };
  return (
    <SignerDialog
      key={id}
      kind={kind}
      record={record}
      signer={signer}
      title={`Firma ${turn + 1} de ${records.length}`}
      onClose={() => void goOn().catch(toast.failure)}
    />
  );
}
