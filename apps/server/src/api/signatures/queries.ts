import { factsToSign, type Page, type SignableQuery, type SignableRecord, type SignedContent } from '@treile/domain';
import { literal, Op, type WhereOptions } from 'sequelize';
import { SignatureRequests, type SignableRow } from '../../database/models';
import type { Call, Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, findOwned, groupBy } from '../../services/records';
import type { Collectable } from '../../services/signing/collectable';
import { proofsOf } from '../../services/signing/proofs';
import { presentRequest, withNames } from '../../services/signing/requests';
import type { SignableResource } from './definition';

export async function presentSignables(
  scope: Scope,
  { table }: Collectable,
  rows: SignableRow[],
): Promise<SignableRecord[]> {
  if (rows.length === 0) return [];
  const signedIds = rows.filter(({ state }) => state === 'signed').map(({ id }) => id);
  const [requests, proofs, successors] = await Promise.all([
    findAllOwned(scope, SignatureRequests, {
      where: { targetId: rows.map(({ id }) => id) },
      attributes: { exclude: ['content', 'evidence'] },
      order: literal('fold(signer_name)'),
    }),
    proofsOf(scope, signedIds),
    findAllOwned(scope, table, { where: { previousId: signedIds }, attributes: ['id', 'previousId'] }),
  ]);
  const signersOf = groupBy(requests.map(presentRequest), (request) => request.targetId);
  return rows.map((row) => {
    const { sortValue: _cursor, ...columns } = row.get({ plain: true }) as SignableRow & { sortValue?: string };
    const proof = proofs.get(row.id) ?? null;
    const nextId = successors.find(({ previousId }) => previousId === row.id)?.id ?? null;
    return { ...columns, nextId, signers: signersOf.get(row.id) ?? [], proof, pdfKey: proof?.pdfKey ?? null };
  });
}

export function findSignable(call: Call, resource: SignableResource, id: string): Promise<SignableRow> {
  return findOwned(call, resource.signing.table, id, { where: resource.visibleTo?.(call) });
}

/** `content` is what the record's first signer who is still missing would sign. */
export async function readSignable(
  call: Call,
  resource: SignableResource,
  id: string,
): Promise<SignableRecord & { content: SignedContent }> {
  const { kind } = resource.signing;
  const [record] = (await presentSignables(call, resource.signing, [await findSignable(call, resource, id)])) as [
    SignableRecord,
  ];
  return {
    ...record,
    content: await withNames(
      call,
      kind,
      factsToSign(
        kind,
        record,
        record.signers.find(({ state }) => state !== 'signed'),
      ),
    ),
  };
}

export async function unsignedRecords(
  call: Call,
  { signing, visibleTo }: SignableResource,
  companyId: string,
): Promise<SignableRecord[]> {
  const where = { ...visibleTo?.(call), companyId, state: { [Op.ne]: 'signed' } };
  return presentSignables(call, signing, await findAllOwned(call, signing.table, { where }));
}

export function listSignables(
  call: Call,
  { signing, list, visibleTo }: SignableResource,
  query: SignableQuery,
): Promise<Page<SignableRecord>> {
  const signedBy = (workerId: string): WhereOptions => ({
    id: {
      [Op.in]: literal(
        `(SELECT target_id FROM signature_requests WHERE worker_id = ${call.services.db.escape(workerId)})`,
      ),
    },
  });
  return listPage(call, signing.table, query, {
    ...list,
    equal: { state: query.state },
    where: [visibleTo?.(call) ?? {}, query.workerId ? signedBy(query.workerId) : {}],
    present: (rows) => presentSignables(call, signing, rows),
  });
}
