import { addDays, chileDay } from '@treile/domain';
import { addCause, createAccident } from '../../../../test/support/accidents';
import type { Account } from '../../../../test/support/client';
import { draftProgramme, publishFor } from '../../../../test/support/inspection';
import {
  createAudit,
  createCompany,
  createFinding,
  createSchedule,
  createTemplate,
} from '../../../../test/support/records';
import {
  createCommittee,
  createCrew,
  createDelivery,
  createMinutes,
  createTraining,
} from '../../../../test/support/signing';
import { createDocument } from '../../../../test/support/workforce';
import { createInviteCode } from './invites';

/** Creates one record of each kind. `parameters` maps a dynamic route's first segment to its parameter's value. */
export async function createRouteRecords(account: Account) {
  const company = await createCompany(account);
  const companyId = company.id;
  const crew = await createCrew(account, company);
  const [worker] = crew;
  const workerId = worker.id;
  const template = await createTemplate(account, 2);
  const matrix = await publishFor(account, company, worker.position);
  const committee = await createCommittee(account, company, crew);
  const minutes = await createMinutes(account, committee, {}, { place: 'Casino' });
  const document = await createDocument(account, {
    companyId,
    title: 'Reglamento de la planta',
    kind: 'internal_regulation',
  });
  const accident = await createAccident(account, company, { workerId });
  await addCause(account, accident, 'Fractura de muñeca');
  await createSchedule(account, company, { templateId: template.id });
  await account.post('/ppe-items', { name: 'Arnés de rescate' });
  const records: Record<string, { id: string }> = {
    accidents: accident,
    alerts: await account.post('/alerts', { companyId, kind: 'preventive', title: 'Piso mojado' }),
    audits: await createAudit(account, { company, templateId: template.id }),
    'cause-trees': accident,
    'checklist-templates': template,
    committees: committee,
    companies: company,
    'document-receipts': await account.post('/document-receipts', { workerId, documentId: document.id }),
    documents: document,
    findings: await createFinding(account, company, { note: 'Extintor descargado', dueDate: addDays(chileDay(), 2) }),
    'iper-matrices': matrix,
    'iper-versions': matrix.versions[0]!,
    meetings: { id: minutes.meetingId },
    minutes,
    'ppe-deliveries': await createDelivery(account, worker),
    'risk-notices': await account.post('/risk-notices', { workerId }),
    'training-sessions': await createTraining(account, company, crew),
    'witness-statements': await account.post('/witness-statements', {
      accidentId: accident.id,
      name: 'Luis Soto',
      text: 'Vi ceder la escala.',
    }),
    'work-programmes': await draftProgramme(account, matrix),
    workers: worker,
  };
  const parameters: Record<string, string> = {
    ...Object.fromEntries(Object.entries(records).map(([segment, { id }]) => [segment, id])),
    import: 'workers',
    invite: await createInviteCode(account),
    reset: 'checked-on-submit',
  };
  return { company, parameters };
}
