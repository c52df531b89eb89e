import { workerAsSigner, type Signer, type Worker } from '@treile/domain';
import { Workers } from '../../database/models';
import type { Scope } from '../../services/context';
import { findAllOwned } from '../../services/records';

export const WORKER_FIELDS = [
  'id',
  'companyId',
  'rut',
  'name',
  'position',
  'siteId',
  'email',
  'phone',
  'sex',
  'hiredOn',
  'active',
  'sizes',
] as const;

/** Everyone who works or has worked at a company. */
export function rosterOf(scope: Scope, companyId: string): Promise<Worker[]> {
  return findAllOwned(scope, Workers, { where: { companyId }, attributes: [...WORKER_FIELDS], raw: true });
}

export async function workersAsSigners(scope: Scope, recordId: string, workerIds: string[]): Promise<Signer[]> {
  return (await findAllOwned(scope, Workers, { where: { id: workerIds } })).map((worker) =>
    workerAsSigner(recordId, worker),
  );
}

/** For a record that one worker signs. */
export function itsWorker(scope: Scope, { id, workerId }: { id: string; workerId: string }): Promise<Signer[]> {
  return workersAsSigners(scope, id, [workerId]);
}

/** SQL for the search text of such a record's worker. */
export const WORKER_SEARCH = '(SELECT search FROM workers WHERE workers.id = worker_id)';
