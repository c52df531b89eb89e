import { isDeepStrictEqual } from 'node:util';
import type { RaisedFinding } from '@treile/domain';
import { Transaction } from 'sequelize';
import { Findings, Users } from '../../database/models';
import type { Work } from '../../services/context';
import { holdFiles } from '../../services/files/attachments';
import { problems } from '../../services/problem';
import { assertOwned, updateRecord } from '../../services/records';
import { tellOwners } from './assignmentMail';

function differences(before: RaisedFinding | undefined, after: RaisedFinding): Partial<RaisedFinding> {
  const changed = Object.entries(after).filter(
    ([name, value]) => !isDeepStrictEqual(value, before?.[name as keyof RaisedFinding]),
  );
  return Object.fromEntries(changed);
}

/**
 * Brings findings in line with a change in their source: new ones are created, dropped ones withdrawn, and the rest take
 * only what the source changed, so that their follow-up stands. A withdrawn finding keeps its row and can come back.
 */
export async function restateFindings(work: Work, before: RaisedFinding[], after: RaisedFinding[]): Promise<void> {
  const { orgId, transaction, deviceAt } = work;
  const earlier = new Map(before.map((finding) => [finding.id, finding]));
  const unplaced = new Map(after.map((finding) => [finding.id, finding]));
  const ids = [...earlier.keys(), ...unplaced.keys()];
  if (ids.length === 0) return;
  const misplaced = problems.duplicate('Ese hallazgo pertenece a otro ítem o registro.');
  if (unplaced.size < after.length) throw misplaced;
  await assertOwned(
    work,
    Users,
    after.map((finding) => finding.ownerId),
  );

  const rows = await Findings.findAll({
    where: { id: ids },
    order: ['id'],
    lock: Transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  for (const row of rows) {
    const stated = unplaced.get(row.id);
    unplaced.delete(row.id);
    if (row.orgId !== orgId) throw problems.notFound();
    if (!stated) await updateRecord(work, 'finding', row, { withdrawnAt: row.withdrawnAt ?? deviceAt }, 'withdrawn');
    else if (stated.origin !== row.origin) throw misplaced;
    else if (row.withdrawnAt) await updateRecord(work, 'finding', row, { ...stated, withdrawnAt: null }, 'reinstated');
    else await updateRecord(work, 'finding', row, differences(earlier.get(row.id), stated));
  }

  const created = [...unplaced.values()];
  await Findings.bulkCreate(
    created.map((finding) => ({ ...finding, orgId, createdAt: deviceAt })),
    { transaction, returning: false },
  );
  for (const finding of created) work.log('finding', finding.id, 'created', { after: finding });
  await tellOwners(
    work,
    after.map(({ id }) => id),
  );
  await holdFiles(
    work,
    after.map(({ id, photoKeys }) => ({ entityType: 'finding', entityId: id, fileKeys: photoKeys })),
  );
}
