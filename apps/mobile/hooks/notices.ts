import {
  BRIEFING_PARTS,
  riskFinder,
  WHICH_RISKS,
  type Briefing,
  type Handout,
  type PublishedMatrix,
  type Worker,
} from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { today } from '@/services/clock';
import { Failure } from '@/services/errors';
import { enqueue } from '@/services/queue/enqueue';
import { useCompanyId } from './companies';
import { textValues } from './form';
import { useLocalRecord, useLocalRecords } from './records';

export interface NoticeDraft extends Briefing {
  /** The rows picked for each position that the matrix does not name. */
  picks: Record<string, string[]>;
}

export function usePublishedMatrices(): PublishedMatrix[] {
  const [all, companyId] = [useLocalRecords('published-matrices'), useCompanyId()];
  return useMemo(() => all.filter((matrix) => matrix.companyId === companyId), [all, companyId]);
}

export function useHandouts(): Handout[] {
  const current = useCompanyId();
  return useLocalRecords('handouts').filter(({ companyId }) => (companyId ?? current) === current);
}

/** Starts from what the company's last notice said. */
export function useNoticeDraft(): NoticeDraft {
  return { ...textValues(useLocalRecord('briefings', useCompanyId()), BRIEFING_PARTS), picks: {} };
}

/** One worker for each position that no published row names. */
export function unnamedPosts(matrices: PublishedMatrix[], crew: Worker[]): Worker[] {
  const risksFor = riskFinder(matrices);
  const distinct = (workers: Worker[], keyOf: (worker: Worker) => string): Worker[] => [
    ...new Map(workers.map((worker) => [keyOf(worker), worker])).values(),
  ];
  return distinct(
    distinct(crew, ({ position, siteId }) => position + siteId).filter((worker) => !risksFor(worker).named),
    ({ position }) => position,
  );
}

/** Gives what queues one worker's notice. Refuses at once if anyone in the crew would get an empty one. */
export function prepareNotices(
  matrices: PublishedMatrix[],
  crew: Worker[],
  { picks, ...briefing }: NoticeDraft,
): (worker: Worker) => Promise<string> {
  const unanswered = unnamedPosts(matrices, crew).find(({ position }) => !picks[position]?.length);
  if (unanswered) throw new Failure(`${unanswered.position || unanswered.name}: ${WHICH_RISKS}`);
  const risksFor = riskFinder(matrices);
  return async (worker) => {
    const { id: workerId, name, position, siteId } = worker;
    const [id, pickedIds] = [randomUUID(), picks[position] ?? []];
    const { rows: risks, basis } = risksFor(worker, pickedIds);
    await enqueue(
      'risk_notice.create',
      { recordId: id, label: name },
      { ...briefing, id, workerId, position, siteId, risks, basis, pickedIds, issuedOn: today() },
    );
    return id;
  };
}

export async function handOut(
  { id: documentId, title, version: documentVersion, sha256 }: Handout,
  worker: Worker,
): Promise<string> {
  const id = randomUUID();
  await enqueue(
    'document_receipt.create',
    { recordId: id, label: worker.name },
    { id, workerId: worker.id, documentId, documentVersion, title, sha256, issuedOn: today() },
  );
  return id;
}
