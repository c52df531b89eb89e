import { isDeepStrictEqual } from 'node:util';
import { hasNoRepeats, type RaisedFinding } from '@treile/domain';
import { Transaction } from 'sequelize';
import { Findings, Users } from '../../database/models';
import type { Work } from '../../services/context';
import { holdFiles } from '../../services/files/attachments';
import { insertRows } from '../../services/insertRows';
import { startJob } from '../../services/jobs';
import { problems } from '../../services/problem';
import { assertOwned, updateRecord } from '../../services/records';
import { mailAssignments, tellOwners } from './assignmentMail';

const WRONG_ORIGIN_MESSAGE = 'Ese hallazgo pertenece a otro ítem o registro.';

function listOtherOwners({ actorId }: Work, findings: RaisedFinding[]): string[] {
  return findings.map(({ ownerId }) => ownerId).filter((ownerId) => ownerId !== actorId);
}

function differences(before: RaisedFinding | undefined, after: RaisedFinding): Partial<RaisedFinding> {
  const changed = Object.entries(after).filter(
    ([name, value]) => !isDeepStrictEqual(value, before?.[name as keyof RaisedFinding]),
  );
  return Object.fromEntries(changed);
}

/** Inserts the findings that have no row yet, and returns their ids. */
async function insertNewFindings(work: Work, findings: RaisedFinding[]): Promise<Set<string>> {
  const { orgId, actorId, deviceAt } = work;
  const rows = findings.map((finding) => ({
    ...finding,
    orgId,
    createdAt: deviceAt,
    toldOwnerId: finding.ownerId === actorId ? actorId : null,
  }));
  const insertedRows = await insertRows(work, Findings, rows, 'ON CONFLICT (id) DO NOTHING RETURNING id');
  const insertedIds = new Set(insertedRows.map(({ id }) => id));
  const inserted = findings.filter(({ id }) => insertedIds.has(id));
  for (const finding of inserted) work.log('finding', finding.id, 'created', { after: finding });
  await startJob(work, mailAssignments, listOtherOwners(work, inserted));
  return insertedIds;
}

async function updateStoredFindings(work: Work, before: RaisedFinding[], after: RaisedFinding[]): Promise<void> {
  const beforeById = new Map(before.map((finding) => [finding.id, finding]));
  const afterById = new Map(after.map((finding) => [finding.id, finding]));
  const ids = [...beforeById.keys(), ...afterById.keys()];
  if (ids.length === 0) return;
  const rows = await Findings.findAll({
    where: { id: ids },
    order: ['id'],
    lock: Transaction.LOCK.NO_KEY_UPDATE,
    transaction: work.transaction,
  });
  for (const row of rows) {
    const stated = afterById.get(row.id);
    if (row.orgId !== work.orgId) throw problems.notFound();
    if (!stated)
      await updateRecord(work, 'finding', row, { withdrawnAt: row.withdrawnAt ?? work.deviceAt }, 'withdrawn');
    else if (stated.origin !== row.origin) throw problems.duplicate(WRONG_ORIGIN_MESSAGE);
    else if (row.withdrawnAt) await updateRecord(work, 'finding', row, { ...stated, withdrawnAt: null }, 'reinstated');
    else await updateRecord(work, 'finding', row, differences(beforeById.get(row.id), stated));
  }
  await tellOwners(work, [...afterById.keys()]);
}

/**
 * Applies a change in the findings' source: new ones are inserted, removed ones are withdrawn, and the rest take only
 * the fields that the source changed, which preserves their follow-up. A withdrawn finding keeps its row and can be reinstated.
 */
export async function restateFindings(work: Work, before: RaisedFinding[], after: RaisedFinding[]): Promise<void> {
  if (!hasNoRepeats(after, ({ id }) => id)) throw problems.duplicate(WRONG_ORIGIN_MESSAGE);
  await assertOwned(work, Users, listOtherOwners(work, after));
  const insertedIds = await insertNewFindings(work, after);
  const wasStored = ({ id }: RaisedFinding): boolean => !insertedIds.has(id);
  await updateStoredFindings(work, before.filter(wasStored), after.filter(wasStored));
  await holdFiles(
    work,
    after.map(({ id, photoKeys }) => ({ entityType: 'finding', entityId: id, fileKeys: photoKeys })),
  );
}
