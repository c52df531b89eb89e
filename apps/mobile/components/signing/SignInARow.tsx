import { counted } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import type { SignatureTurn } from '@/hooks/firstDay';
import { useLocalRecord } from '@/hooks/records';
import { signingTarget } from '@/hooks/signables';
import { enqueue } from '@/services/queue/enqueue';
import { toast } from '@/services/toast';
import { collectionOf } from '@/services/writes/signables';
import { localRecord } from '@/stores/records';
import { SignerDialog } from './SignerDialog';

interface SignInARowProps {
  turns: SignatureTurn[];
  onClose: () => void;
}

/** Takes several signatures, one after another. Cancelling leaves the remaining records pending. */
export function SignInARow({ turns, onClose }: SignInARowProps): ReactElement | null {
  const [turnIndex, setTurnIndex] = useState(0);
  const [signedCount, setSignedCount] = useState(0);
  const { kind = 'risk_notice', recordId = '', workerId } = turns[turnIndex] ?? {};
  const record = useLocalRecord(collectionOf(kind), recordId);
  const signer = record?.signers.find((candidate) => candidate.workerId === workerId);
  if (!record || !signer) return null;

  const nextWorkerIndex = turns.findIndex((turn, index) => index > turnIndex && turn.workerId !== workerId);
  const canSkip = nextWorkerIndex > 0 && turns[turnIndex - 1]?.workerId !== workerId;
  const advanceTurn = async (): Promise<void> => {
    const missingSigners = localRecord(collectionOf(kind), recordId)?.signers.filter(({ signedAt }) => !signedAt) ?? [];
    if (missingSigners.some(({ id }) => id === signer.id)) return onClose();
    if (kind === 'training_session' && missingSigners.length === 0)
      await enqueue('training_session.close', signingTarget({ kind, record }), { absentIds: [] });
    setSignedCount(signedCount + 1);
    if (turnIndex + 1 < turns.length) return setTurnIndex(turnIndex + 1);
    toast.success(`${counted(signedCount + 1, 'firma guardada', 'firmas guardadas')}.`);
    onClose();
  };
  return (
    <SignerDialog
      key={turnIndex}
      kind={kind}
      record={record}
      signer={signer}
      title={`Firma ${turnIndex + 1} de ${turns.length}: ${signer.signerName}`}
      onSkip={canSkip ? () => setTurnIndex(nextWorkerIndex) : undefined}
      onClose={() => void advanceTurn().catch(toast.failure)}
    />
  );
}
