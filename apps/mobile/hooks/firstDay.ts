import type { SignableKind, SignableRecord, TrainingSession, Worker } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { today } from '@/services/clock';
import { enqueue } from '@/services/queue/enqueue';
import { collectionOf } from '@/services/writes/signables';
import { useLocalRecords } from './records';

/** One worker's signature on one record. */
export interface SignatureTurn {
  kind: SignableKind;
  recordId: string;
  workerId: string;
}

const INDUCTION_TOPIC = 'Inducción de seguridad y salud';

function usePendingTurns(kind: SignableKind, workerId: string): SignatureTurn[] {
  const records: SignableRecord[] = useLocalRecords(collectionOf(kind));
  return records
    .filter(
      ({ state, signers }) =>
        state !== 'signed' && signers.some((signer) => signer.workerId === workerId && !signer.signedAt),
    )
    .filter((record) => kind !== 'training_session' || (record as TrainingSession).kind === 'induction')
    .map(({ id }) => ({ kind, recordId: id, workerId }));
}

/** The first-day records that exist and that the worker has not signed yet. */
export function usePendingFirstDayTurns(workerId: string): SignatureTurn[] {
  return [
    ...usePendingTurns('risk_notice', workerId),
    ...usePendingTurns('document_receipt', workerId),
    ...usePendingTurns('ppe_delivery', workerId),
    ...usePendingTurns('training_session', workerId),
  ];
}

/** One session for the whole `crew`. It has a site only if all of them share one. */
export async function createInduction(
  companyId: string,
  crew: Worker[],
  details: Pick<TrainingSession, 'instructor' | 'hours'>,
): Promise<string> {
  const id = randomUUID();
  const siteIds = [...new Set(crew.map(({ siteId }) => siteId))];
  await enqueue(
    'training_session.create',
    { recordId: id, label: INDUCTION_TOPIC },
    {
      ...details,
      id,
      companyId,
      siteId: siteIds.length === 1 ? siteIds[0] : null,
      topic: INDUCTION_TOPIC,
      kind: 'induction',
      date: today(),
      attendeeIds: crew.map((worker) => worker.id),
    },
  );
  return id;
}
