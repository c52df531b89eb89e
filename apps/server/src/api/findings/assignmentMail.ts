import { abridge, chileDay, counted, describeDeadline, dotted, severityLabels } from '@treile/domain';
import { Op } from 'sequelize';
import { Findings, Users, type FindingRow } from '../../database/models';
import type { Scope, Work } from '../../services/context';
import { startJob, type Job } from '../../services/jobs';
import { findAllOwned, findOwned } from '../../services/records';
import { lookUpNames } from '../../services/signing/parties';
import { sql } from '../../services/sql';
import { stillOpen } from './queries';

export async function findingLines(scope: Scope, findings: FindingRow[]): Promise<string[]> {
  const nameOf = await lookUpNames(
    scope,
    findings.flatMap(({ companyId, siteId }) => [companyId, siteId]),
  );
  return findings.map(({ description, companyId, siteId, severity, dueDate }) =>
    dotted(
      abridge(description, 300),
      nameOf(companyId),
      nameOf(siteId),
      `Gravedad ${severityLabels[severity].toLowerCase()}`,
      describeDeadline(dueDate, chileDay()),
    ),
  );
}

/** One e-mail for all that a person has been given since the last one. */
export const mailAssignments: Job = {
  name: 'mail_assignments',
  async run(scope, ownerId) {
    const owner = await findOwned(scope, Users, ownerId);
    const untold = { [Op.or]: [{ toldOwnerId: null }, { toldOwnerId: { [Op.ne]: ownerId } }] };
    const findings = await findAllOwned(scope, Findings, {
      where: { ...stillOpen, ...untold, ownerId },
      order: ['dueDate'],
    });
    const [first, second] = findings;
    if (!first) return;
    if (owner.active && !owner.muted.includes('assignments')) {
      await scope.services.mailer.send({
        to: owner.email,
        subject: second ? `Le asignaron ${counted(findings.length, 'hallazgo')}` : 'Le asignaron un hallazgo',
        body: [
          `${owner.name}, usted es responsable de lo siguiente:`,
          await findingLines(scope, findings),
          'Un hallazgo se cierra con una nota o una foto de lo que se hizo.',
        ],
        action: {
          label: 'Abrir en Treile',
          url: `${scope.services.publicUrl}/findings${second ? `?ownerId=${ownerId}` : `/${first.id}`}`,
        },
      });
    }
    await Findings.update({ toldOwnerId: ownerId }, { where: { id: findings.map(({ id }) => id), ownerId } });
  },
};

/** Has these findings' owners told, unless they know already. Nobody is mailed what they gave themselves. */
export async function tellOwners(work: Work, findingIds: string[]): Promise<void> {
  const untold = await sql<{ ownerId: string }>(
    work,
    `WITH untold AS (SELECT id, owner_id FROM findings WHERE id = ANY($findingIds) AND told_owner_id IS DISTINCT FROM owner_id),
       own AS (UPDATE findings SET told_owner_id = owner_id WHERE id IN (SELECT id FROM untold WHERE owner_id = $actorId))
     SELECT DISTINCT owner_id AS "ownerId" FROM untold WHERE owner_id IS DISTINCT FROM $actorId`,
    { findingIds, actorId: work.actorId },
  );
  await startJob(
    work,
    mailAssignments,
    untold.map(({ ownerId }) => ownerId),
  );
}
