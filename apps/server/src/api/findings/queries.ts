import { can, chileDay, findingState, type Day, type Finding, type FindingQuery, type Page } from '@treile/domain';
import { Op, type WhereOptions } from 'sequelize';
import { Findings, type FindingRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import { commentsOn } from '../../services/comments';
import type { Call, Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, findOwned, pick } from '../../services/records';

export const stillOpen = { withdrawnAt: null, progress: { [Op.ne]: 'closed' } };

/** Every finding for a role with `permission`, and their own for anyone else. */
export function ownUnless({ user }: Call, permission: 'findings.readAll' | 'findings.edit'): WhereOptions {
  return can(user.role, permission) ? {} : { ownerId: user.id };
}

const visibleTo = (call: Call): WhereOptions => ownUnless(call, 'findings.readAll');

function inState(state: FindingQuery['state'], today: Day): WhereOptions {
  if (!state) return {};
  if (state === 'closed') return { progress: state };
  if (state === 'pending') return stillOpen;
  if (state === 'overdue') return { ...stillOpen, dueDate: { [Op.lt]: today } };
  return { progress: state, dueDate: { [Op.gte]: today } };
}

export async function presentFindings(scope: Scope, rows: FindingRow[]): Promise<Finding[]> {
  const today = chileDay();
  const comments = await commentsOn(scope, 'finding', rows);
  return rows.map((row) => ({
    ...pick(row, ['id', 'companyId', 'siteId', 'sourceType', 'sourceId', 'description', 'requirement', 'photoKeys']),
    ...pick(row, [
      'severity',
      'ownerId',
      'dueDate',
      'progress',
      'closedAt',
      'closedBy',
      'closingNote',
      'evidenceKeys',
      'createdAt',
    ]),
    state: findingState(row, today),
    comments: comments(row.id),
  }));
}

/** Finds a withdrawn finding too, whose timeline stays readable. */
export function findFinding(call: Call, id: string): Promise<FindingRow> {
  return findOwned(call, Findings, id, { where: visibleTo(call) });
}

export async function readFinding(call: Call, { id }: { id: string }): Promise<Finding | undefined> {
  return (
    await presentFindings(call, [
      await findOwned(call, Findings, id, { where: { ...visibleTo(call), withdrawnAt: null } }),
    ])
  )[0];
}

export async function openFindings(call: Call, companyId: string): Promise<Finding[]> {
  return presentFindings(
    call,
    await findAllOwned(call, Findings, { where: { ...visibleTo(call), ...stillOpen, companyId } }),
  );
}

export function listFindings(call: Call, { input }: Pick<Arguments<FindingQuery>, 'input'>): Promise<Page<Finding>> {
  return listPage(call, Findings, input, {
    equal: { ...pick(input, ['sourceId', 'siteId', 'severity', 'ownerId']), withdrawnAt: null },
    where: [
      visibleTo(call),
      inState(input.state, chileDay()),
      input.group ? { sourceType: { [input.group === 'programme' ? Op.eq : Op.ne]: 'programme' } } : {},
    ],
    search: "description || ' ' || requirement",
    sorts: {
      urgency: 'finding_urgency(progress, due_date)',
      dueDate: 'due_date',
      severity: "array_position(ARRAY['low', 'medium', 'high'], severity)",
    },
    defaultSort: 'urgency',
    present: (rows) => presentFindings(call, rows),
  });
}
