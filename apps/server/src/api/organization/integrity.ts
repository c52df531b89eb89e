import { formatInstant, formatNumber, type IntegrityCheck, type IntegrityResult } from '@treile/domain';
import { IntegrityChecks, TimelineEntries, type FileRow, type ProofRow } from '../../database/models';
import { read, write } from '../../http/endpoint';
import type { Call, Scope } from '../../services/context';
import { eachRow } from '../../services/eachRow';
import { SHORT_LIVED } from '../../services/files/looseFiles';
import { filePath, isIntact } from '../../services/files/store';
import { hashJson } from '../../services/hash';
import { startJob, type Job } from '../../services/jobs';
import { findAllOwned, findOwned, pick } from '../../services/records';
import { chainHead, type ChainHead } from '../../services/timeline/chain';
import { findChainBreak } from '../../services/timeline/checkChain';
import type { ApiModule } from '../module';

const MOST_FAULTS = 100;

async function chainFaults(scope: Scope, head: ChainHead): Promise<string[]> {
  const broken = await findChainBreak(scope, head);
  if (!broken) return [];
  const { seq, fault } = broken;
  const [entry] = await findAllOwned(scope, TimelineEntries, { where: { seq: fault === 'missing' ? seq - 1 : seq } });
  const when = entry ? `, ${fault === 'missing' ? 'posterior al' : 'del'} ${formatInstant(entry.at)},` : '';
  return [
    `La anotación ${formatNumber(seq)} del historial${when} fue ${fault === 'missing' ? 'eliminada' : 'alterada'}.`,
  ];
}

/** Each sealed PDF printed the head of its day, so a chain that was rewritten from some point on shows here too. */
async function checkIntegrity(scope: Scope): Promise<IntegrityResult> {
  const head = await chainHead(scope);
  const result = { entries: head.seq, files: 0, proofs: 0, faults: await chainFaults(scope, head) };
  const proofs = `SELECT id, folio, content, content_hash AS "contentHash", chain_hash IS DISTINCT FROM
    (SELECT hash FROM timeline_entries WHERE org_id = $orgId AND seq = chain_seq) AS rewritten FROM proofs WHERE org_id = $orgId`;
  for await (const { folio, content, contentHash, rewritten } of eachRow<ProofRow & { rewritten: boolean }>(
    scope,
    proofs,
  )) {
    result.proofs += 1;
    if (hashJson(content) !== contentHash) result.faults.push(`El contenido firmado del folio ${folio} fue alterado.`);
    if (rewritten) result.faults.push(`El historial ya no coincide con el que quedó impreso en el folio ${folio}.`);
  }
  for await (const file of eachRow<FileRow>(
    scope,
    `SELECT id, sha256, name FROM files WHERE org_id = $orgId AND NOT (${SHORT_LIVED})`,
  )) {
    result.files += 1;
    if (!(await isIntact(filePath(scope.services, file), file.sha256)))
      result.faults.push(`El archivo «${file.name}» falta o fue alterado (huella ${file.sha256.slice(0, 16)}).`);
  }
  return { ...result, faults: result.faults.slice(0, MOST_FAULTS) };
}

const runCheck: Job = {
  name: 'check_integrity',
  run: async (scope, id) =>
    void (await (await findOwned(scope, IntegrityChecks, id)).update({ result: await checkIntegrity(scope) })),
};

async function lastCheck(call: Call): Promise<{ last: IntegrityCheck | null }> {
  const [row] = await findAllOwned(call, IntegrityChecks, { order: [['createdAt', 'DESC']], limit: 1 });
  return { last: row ? pick(row, ['id', 'createdAt', 'result']) : null };
}

const route = { path: '/organization/integrity', permission: 'organization.keep' } as const;

export const integrity: ApiModule = {
  routes: [
    read({ ...route, run: lastCheck }),
    write({
      ...route,
      method: 'post',
      async run(call) {
        const { last } = await lastCheck(call);
        if (last && !last.result) return last.id;
        const { id } = await IntegrityChecks.create({ orgId: call.orgId }, { transaction: call.transaction });
        await startJob(call, runCheck, id);
        return id;
      },
      reply: lastCheck,
    }),
  ],
  jobs: [runCheck],
};
