import { formatInstant, formatNumber } from '@treile/domain';
import { Op } from 'sequelize';
import { Proofs, TimelineEntries, type ProofRow } from '../database/models';
import type { Scope, Services } from '../services/context';
import { findAllOwned, pick } from '../services/records';
import { signableOf } from '../services/signing/sealProof';
import { findChainBreak } from '../services/timeline/checkChain';

export type PublicProof = Omit<ProofRow, 'content'>;

/** All that a stranger with the code may learn. It names no person and no company. */
export interface PublicFacts extends Pick<ProofRow, 'code' | 'folio' | 'version' | 'pdfSha256' | 'contentHash'> {
  documentTitle: string;
  sealedAt: string | null;
  newer: { version: number; signedAt: string } | undefined;
  history: { holds: boolean; entry: string; hash: string };
}

/**
 * How many entries a visit recomputes. Rehashing a rewritten history changes every later hash, the printed one
 * included, so it shows however far back it began.
 */
const RECOMPUTED_ENTRIES = 200;

export function findProofByCode(code: string): Promise<PublicProof | null> {
  return Proofs.findOne({ where: { code }, attributes: { exclude: ['content'] } });
}

async function headHolds(scope: Scope, seq: number, hash: string): Promise<boolean> {
  const startSeq = seq - RECOMPUTED_ENTRIES;
  const [start] = await findAllOwned(scope, TimelineEntries, { where: { seq: startSeq }, attributes: ['seq', 'hash'] });
  if (startSeq > 0 && !start) return false;
  return (await findChainBreak(scope, { seq, hash }, start)) === null;
}

export async function publicFacts(services: Services, proof: PublicProof): Promise<PublicFacts> {
  const scope = { services, orgId: proof.orgId };
  const [seq, hash] = [proof.chainSeq ?? 0, proof.chainHash ?? ''];
  const [newest] = await findAllOwned(scope, Proofs, {
    where: { companyId: proof.companyId, folio: proof.folio, version: { [Op.gt]: proof.version } },
    attributes: ['version', 'createdAt'],
    order: [['version', 'DESC']],
    limit: 1,
  });
  return {
    ...pick(proof, ['code', 'folio', 'version', 'pdfSha256', 'contentHash']),
    documentTitle: signableOf(services, proof).title,
    sealedAt: proof.sealedAt && formatInstant(proof.sealedAt),
    newer: newest && { version: newest.version, signedAt: formatInstant(newest.createdAt) },
    history: { holds: await headHolds(scope, seq, hash), entry: formatNumber(seq), hash },
  };
}
