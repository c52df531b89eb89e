import {
  accidentFacts,
  reportIdFor,
  type Accident,
  type AccidentFacts,
  type AccidentQuery,
  type AccidentSummary,
  type CauseNode,
  type Page,
  type SignedContent,
} from '@treile/domain';
import {
  Accidents,
  CauseNodes,
  Findings,
  WitnessStatements,
  type AccidentRow,
  type CauseNodeRow,
} from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Scope } from '../../services/context';
import { listPage, withinDays } from '../../services/listPage';
import { findAllOwned, findOwned, pick } from '../../services/records';
import { lookUpNames } from '../../services/signing/parties';
import { proofsOf } from '../../services/signing/proofs';
import { withNames } from '../../services/signing/requests';

export function presentNode(row: CauseNodeRow): CauseNode {
  return pick(row, ['id', 'accidentId', 'parentId', 'otherEffectIds', 'text', 'kind', 'permanent', 'label']);
}

export function nodesOf(scope: Scope, accidentId: string | string[]): Promise<CauseNodeRow[]> {
  return findAllOwned(scope, CauseNodes, { where: { accidentId }, order: ['createdAt', 'id'] });
}

async function summarize(scope: Scope, rows: AccidentRow[]): Promise<AccidentSummary[]> {
  const nameOf = await lookUpNames(
    scope,
    rows.map(({ workerId }) => workerId),
  );
  return rows.map((row) => ({
    ...pick(row, ['id', 'companyId', 'siteId', 'workerId', 'alertId', 'kind', 'occurredAt', 'learnedAt']),
    ...pick(row, ['description', 'photoKeys', 'criteria', 'fatal', 'steps', 'diatFolio', 'lostDays', 'chargedDays']),
    ...pick(row, ['state', 'version', 'archivedAt']),
    workerName: nameOf(row.workerId),
  }));
}

export function reportIdsOf({ id, version }: Pick<Accident, 'id' | 'version'>): string[] {
  return Array.from({ length: version }, (_, index) => reportIdFor(id, index + 1));
}

async function presentAccidents(scope: Scope, rows: AccidentRow[]): Promise<Accident[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const nodes = await nodesOf(scope, ids);
  const statements = await findAllOwned(scope, WitnessStatements, {
    where: { accidentId: ids, supersededAt: null },
    order: ['createdAt'],
  });
  const actions = await findAllOwned(scope, Findings, {
    where: { sourceId: ids, sourceType: 'investigation', withdrawnAt: null },
    order: ['createdAt'],
  });
  const proofs = await proofsOf(scope, rows.flatMap(reportIdsOf));
  return (await summarize(scope, rows)).map((summary) => {
    const reports = reportIdsOf(summary).flatMap((reportId) => proofs.get(reportId) ?? []);
    return {
      ...summary,
      nodes: nodes.filter(({ accidentId }) => accidentId === summary.id).map(presentNode),
      statements: statements
        .filter(({ accidentId }) => accidentId === summary.id)
        .map(({ id, name, text, state }) => ({ id, name, text, signed: state === 'signed' })),
      actions: actions
        .filter(({ sourceId }) => sourceId === summary.id)
        .map((action) => pick(action, ['id', 'causeNodeId', 'description', 'severity', 'ownerId', 'dueDate'])),
      reports,
      oirlPdfKey: reports.at(-1)?.pdfKey ?? null,
    };
  });
}

/** `content` is what the investigator would sign now. */
export async function readAccident(
  scope: Scope,
  { id }: { id: string },
): Promise<Accident & { content: SignedContent<AccidentFacts> }> {
  const [accident] = (await presentAccidents(scope, [await findOwned(scope, Accidents, id)])) as [Accident];
  return { ...accident, content: await withNames(scope, 'accident', accidentFacts(accident)) };
}

export async function openAccidents(scope: Scope, companyId: string): Promise<Accident[]> {
  return presentAccidents(
    scope,
    await findAllOwned(scope, Accidents, { where: { companyId, state: ['reported', 'investigating'] } }),
  );
}

export function listAccidents(scope: Scope, { input }: Arguments<AccidentQuery>): Promise<Page<AccidentSummary>> {
  return listPage(scope, Accidents, input, {
    equal: pick(input, ['state', 'kind']),
    where: withinDays('chile_day(occurred_at)', input),
    search: "description || ' ' || coalesce((SELECT search FROM workers WHERE workers.id = worker_id), '')",
    sorts: { date: 'occurred_at' },
    defaultSort: '-date',
    present: (rows) => summarize(scope, rows),
  });
}
