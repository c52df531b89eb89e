import {
  contentOf,
  factsToSign,
  partyIdsIn,
  signableRules,
  type SignatureRequest,
  type SignedContent,
} from '@treile/domain';
import { SignatureRequests, type RequestRow, type SignableRow } from '../../database/models';
import { now } from '../../database/table';
import type { Scope, Work } from '../context';
import { findAllOwned, findOwned, lockOwned, pick } from '../records';
import { revokeLinks } from '../secretLinks';
import { collectableOf, type Collectable } from './collectable';
import { lookUpParties } from './parties';

const IDENTITY = ['workerId', 'signerName', 'signerRut', 'signerEmail', 'signerPhone', 'capacity'] as const;

export function presentRequest(row: RequestRow): SignatureRequest {
  const expired = row.state === 'pending' && row.expiresAt !== null && row.expiresAt <= now();
  return {
    ...pick(row, [
      'id',
      'targetType',
      'targetId',
      'label',
      ...IDENTITY,
      'channel',
      'sentAt',
      'expiresAt',
      'signedAt',
      'declineReason',
    ]),
    state: expired ? 'expired' : row.state,
  };
}

export function requestsFor(scope: Scope, targetId: string): Promise<RequestRow[]> {
  return findAllOwned(scope, SignatureRequests, { where: { targetId } });
}

export async function withNames<Facts>(scope: Scope, kind: string, facts: Facts): Promise<SignedContent<Facts>> {
  return contentOf(kind, facts, await lookUpParties(scope, partyIdsIn(facts)));
}

/** What this signer would sign now. */
export async function contentFor(scope: Scope, request: RequestRow, row?: SignableRow): Promise<SignedContent> {
  const record =
    row ?? (await findOwned(scope, collectableOf(scope.services, request.targetType).table, request.targetId));
  return withNames(scope, request.targetType, factsToSign(request.targetType, record, request));
}

/** Signers of one record take turns on its row, so the last two at once still seal it once. */
export async function lockRequest(
  work: Work,
  id: string,
): Promise<{ request: RequestRow; row: SignableRow; kind: Collectable }> {
  const { targetType, targetId } = await findOwned(work, SignatureRequests, id, {
    attributes: ['targetType', 'targetId'],
  });
  const kind = collectableOf(work.services, targetType);
  const row = await lockOwned(work, kind.table, targetId);
  return { request: await findOwned(work, SignatureRequests, id), row, kind };
}

export async function voidRequests(work: Work, requests: RequestRow[]): Promise<void> {
  const id = requests.map((request) => request.id);
  if (id.length === 0) return;
  await revokeLinks(work, 'signature', id);
  await SignatureRequests.destroy({ where: { id }, transaction: work.transaction });
}

/** Makes the requests match who must sign a locked record now. Signatures already given stay as they are. */
export async function seatSigners(work: Work, { kind, signers }: Collectable, row: SignableRow): Promise<void> {
  const wanted = await signers(work, row);
  const existing = await requestsFor(work, row.id);
  const signed = new Set(existing.filter(({ state }) => state === 'signed').map(({ id }) => id));
  await voidRequests(
    work,
    existing.filter(({ id }) => !signed.has(id) && !wanted.some((signer) => signer.id === id)),
  );
  const target = {
    orgId: work.orgId,
    companyId: row.companyId,
    targetType: kind,
    targetId: row.id,
    label: signableRules[kind].label(row),
  };
  await SignatureRequests.bulkCreate(
    wanted.filter(({ id }) => !signed.has(id)).map((signer) => ({ ...signer, ...target })),
    {
      updateOnDuplicate: ['label', ...IDENTITY],
      returning: false,
      transaction: work.transaction,
    },
  );
}
