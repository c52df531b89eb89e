import { addDays, chileDay, chileTime, describeDeadline, dotted, DUE_SOON_DAYS, formatDay } from '@treile/domain';
import { Op } from 'sequelize';
import { Findings, InspectionSchedules, Users } from '../../database/models';
import type { Scope } from '../../services/context';
import { startJob, type Job, type Routine } from '../../services/jobs';
import { findAllOwned, findOwned } from '../../services/records';
import { lookUpNames } from '../../services/signing/parties';
import { sql } from '../../services/sql';
import { readTemplate } from '../checklist-templates/queries';
import { findingLines } from '../findings/assignmentMail';
import { stillOpen } from '../findings/queries';
import type { ApiModule } from '../module';

const SEND_FROM = '07:00';

const horizon = (): string => addDays(chileDay(), DUE_SOON_DAYS);

async function inspectionLines(scope: Scope, ownerId: string): Promise<string[]> {
  const due = await findAllOwned(scope, InspectionSchedules, {
    where: { ownerId, archivedAt: null, dueOn: { [Op.lte]: horizon() } },
    order: ['dueOn'],
  });
  const nameOf = await lookUpNames(
    scope,
    due.flatMap(({ companyId, siteId }) => [companyId, siteId]),
  );
  return Promise.all(
    due.map(async ({ templateId, subject, companyId, siteId, dueOn }) =>
      dotted(
        (await readTemplate(scope, { id: templateId })).name,
        subject,
        nameOf(companyId),
        nameOf(siteId),
        describeDeadline(dueOn, chileDay()),
      ),
    ),
  );
}

const mailDigest: Job = {
  name: 'mail_digest',
  async run(scope, ownerId) {
    const today = chileDay();
    const owner = await findOwned(scope, Users, ownerId);
    if (owner.digestSentOn === today || owner.muted.includes('digest')) return;
    const findings = await findAllOwned(scope, Findings, {
      where: { ...stillOpen, ownerId, dueDate: { [Op.lte]: horizon() } },
      order: ['dueDate'],
    });
    const parts = Object.entries({
      'Hallazgos:': await findingLines(scope, findings),
      'Inspecciones:': await inspectionLines(scope, ownerId),
    });
    const lists = parts.filter(([, lines]) => lines.length > 0).flatMap((part) => part);
    if (lists.length === 0) return;
    await scope.services.mailer.send({
      to: owner.email,
      subject: `Sus pendientes del ${formatDay(today)}`,
      body: [`${owner.name}, esto venció o vence en los próximos ${DUE_SOON_DAYS} días.`, ...lists],
      action: {
        label: 'Abrir Treile',
        url: `${scope.services.publicUrl}/${findings.length > 0 ? `findings?ownerId=${ownerId}` : 'audits'}`,
      },
    });
    await owner.update({ digestSentOn: today });
  },
};

/** Hourly through the morning, so that a server that was down at seven still sends the day's digests. */
export const startDigests: Routine = {
  name: 'start_digests',
  match: '5 10-15 * * *',
  async run(services) {
    if (chileTime(new Date()) < SEND_FROM) return;
    const owners = await sql<{ id: string; orgId: string }>(
      { services },
      `SELECT id, org_id AS "orgId" FROM users WHERE active AND digest_sent_on IS DISTINCT FROM $today AND id IN (
         SELECT owner_id FROM findings WHERE progress <> 'closed' AND withdrawn_at IS NULL AND due_date <= $horizon
         UNION SELECT owner_id FROM inspection_schedules WHERE archived_at IS NULL AND due_on <= $horizon)`,
      { today: chileDay(), horizon: horizon() },
    );
    for (const { id, orgId } of owners) await startJob({ services, orgId }, mailDigest, id);
  },
};

export const digest: ApiModule = { routes: [], jobs: [mailDigest], routines: [startDigests] };
