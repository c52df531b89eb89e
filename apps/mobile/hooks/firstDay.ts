import {
  documentInForce,
  type SignableKind,
  type SignableRecord,
  type TrainingSession,
  type Worker,
} from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { today } from '@/services/clock';
import { enqueue } from '@/services/queue/enqueue';
import { collectionOf } from '@/services/writes/signables';
import { useCompanyId } from './companies';
import { handOut, prepareNotices, useHandouts, usePublishedMatrices, type NoticeDraft } from './notices';
import { deliverKit, itemsIn, useCatalogue, type Kit } from './ppe';
import { useLocalRecords } from './records';

/** One worker's signature on one record. */
export interface SignatureTurn {
  kind: SignableKind;
  recordId: string;
  workerId: string;
}

const INDUCTION_TOPIC = 'Inducción de seguridad y salud';

function usePendingTurns(kind: SignableKind): SignatureTurn[] {
  const records: SignableRecord[] = useLocalRecords(collectionOf(kind));
  const companyId = useCompanyId();
  return records
    .filter((record) => record.companyId === companyId)
    .filter(
      (record) =>
        record.state !== 'signed' && (kind !== 'training_session' || (record as TrainingSession).kind === 'induction'),
    )
    .flatMap(({ id, signers }) =>
      signers.flatMap(({ workerId, signedAt }) => (workerId && !signedAt ? { kind, recordId: id, workerId } : [])),
    );
}

/** The signatures that are missing from first-day records of the current company. */
export function usePendingFirstDayTurns(): SignatureTurn[] {
  return [
    ...usePendingTurns('risk_notice'),
    ...usePendingTurns('document_receipt'),
    ...usePendingTurns('ppe_delivery'),
    ...usePendingTurns('training_session'),
  ];
}

/** One session for the whole `crew`. It has a site only if all of them share one. */
async function createInduction(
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

interface FirstDayInput extends Pick<TrainingSession, 'instructor' | 'hours'> {
  notice: NoticeDraft;
  kit: Kit;
}

/**
 * Returns a function that queues a crew's first-day records and lists the signatures to take, worker by worker. A worker
 * with an unsigned induction resumes their pending signatures and gets no new records.
 */
export function usePrepareFirstDay(): (crew: Worker[], input: FirstDayInput) => Promise<SignatureTurn[]> {
  const companyId = useCompanyId();
  const matrices = usePublishedMatrices();
  const catalogue = useCatalogue();
  const regulation = documentInForce(useHandouts(), 'internal_regulation');
  const pendingTurns = usePendingFirstDayTurns();
  // Kept across attempts, so that saving again after a failure creates no duplicates.
  const [createdTurns] = useState(() => new Map<string, SignatureTurn>());

  async function createOnce(
    kind: SignableKind,
    { id: workerId }: Worker,
    createRecord: () => Promise<string>,
  ): Promise<void> {
    const key = `${kind}/${workerId}`;
    if (!createdTurns.has(key)) createdTurns.set(key, { kind, workerId, recordId: await createRecord() });
  }

  return async (crew, { notice, kit, ...induction }) => {
    const isResuming = (worker: Worker): boolean =>
      pendingTurns.some(({ kind, workerId }) => kind === 'training_session' && workerId === worker.id);
    const newcomers = crew.filter((worker) => !isResuming(worker));
    const createNotice = matrices.length > 0 ? prepareNotices(matrices, newcomers, notice) : undefined;
    for (const worker of newcomers) {
      if (createNotice) await createOnce('risk_notice', worker, () => createNotice(worker));
      if (regulation) await createOnce('document_receipt', worker, () => handOut(regulation, worker));
      if (itemsIn(kit, catalogue).length > 0)
        await createOnce('ppe_delivery', worker, () => deliverKit(worker, kit, catalogue, today()));
    }
    const inductionId = newcomers.length > 0 ? await createInduction(companyId, newcomers, induction) : '';
    return crew.flatMap((worker): SignatureTurn[] => {
      const isOwn = ({ workerId }: SignatureTurn): boolean => workerId === worker.id;
      if (isResuming(worker)) return pendingTurns.filter(isOwn);
      return [
        ...[...createdTurns.values()].filter(isOwn),
        { kind: 'training_session', workerId: worker.id, recordId: inductionId },
      ];
    });
  };
}
