import {
  can,
  chileDay,
  findingState,
  type Day,
  type Finding,
  type FindingQuery,
  type FindingState,
  type Page,
} from '@treile/domain';
import { Op, type WhereOptions } from 'sequelize';
import { Findings, type FindingRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, findOwned } from '../../services/records';

function visibleTo({ user }: Call): WhereOptions {
  return can(user.role, 'findings.readAll') ? {} : { ownerId: user.id };
}

function inState(state: FindingState | undefined, today: Day): WhereOptions {
  if (!state) return {};
  if (state === 'closed') return { progress: state };
  if (state === 'overdue') return { progress: { [Op.ne]: 'closed' }, dueDate: { [Op.lt]: today } };
  return { progress: state, dueDate: { [Op.gte]: today } };
}

function presentFindings(rows: FindingRow[]): Finding[] {
  const today = chileDay();
  return rows.map((row) => {
    const { id, companyId, siteId, sourceType, sourceId, description, requirement, severity, ownerId, dueDate } = row;
    const { progress, closedAt, photoKeys, evidenceKeys, createdAt } = row;
    return {
      ...{ id, companyId, siteId, sourceType, sourceId, description, requirement, severity, ownerId, dueDate },
      ...{ progress, state: findingState(row, today), closedAt, photoKeys, evidenceKeys, createdAt },
    };
  });
}

/** Finds a withdrawn finding too, whose timeline stays readable. */
export function findFinding(call: Call, id: string): Promise<FindingRow> {
  return findOwned(call, Findings, id, { where: visibleTo(call) });
}

export async function readFinding(call: Call, { id }: { id: string }): Promise<Finding | undefined> {
  return presentFindings([
    await findOwned(call, Findings, id, { where: { ...visibleTo(call), withdrawnAt: null } }),
  ])[0];
}

export async function openFindings(call: Call, companyId: string): Promise<Finding[]> {
  const where = { ...visibleTo(call), companyId, withdrawnAt: null, progress: { [Op.ne]: 'closed' } };
  return presentFindings(await findAllOwned(call, Findings, { where }));
}

export function listFindings(call: Call, { input }: Arguments<FindingQuery>): Promise<Page<Finding>> {
  return listPage(call, Findings, input, {
    equal: { sourceId: input.sourceId, withdrawnAt: null },
    where: [visibleTo(call), inState(input.state, chileDay())],
    search: "description || ' ' || requirement",
    sorts: { dueDate: 'due_date' },
    defaultSort: 'dueDate',
    present: presentFindings,
  });
}
