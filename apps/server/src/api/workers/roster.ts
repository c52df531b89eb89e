import type { Worker } from '@treile/domain';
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
] as const;

/** Everyone who works or has worked at a company. */
export function rosterOf(scope: Scope, companyId: string): Promise<Worker[]> {
  return findAllOwned(scope, Workers, { where: { companyId }, attributes: [...WORKER_FIELDS], raw: true });
}
