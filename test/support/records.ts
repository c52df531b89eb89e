import { randomInt } from 'node:crypto';
import {
  addDays,
  chileDay,
  findingIdFor,
  rutCheckDigit,
  type AnswerEdit,
  type AnswerFinding,
  type Audit,
  type AuditContent,
  type AuditInput,
  type ChecklistTemplate,
  type Company,
  type CompanyInput,
  type Finding,
  type InspectionSchedule,
  type Proof,
  type Result,
  type Role,
  type ScheduleInput,
  type SignInput,
  type Site,
  type TimelineEntry,
} from '@treile/domain';
import { logIn, uniqueEmail, type Account } from './client';
import type { TestDatabase } from './database';
import { makeSignature } from './photos';
import { until } from './until';

export type CompanyWithSite = Company & { site: Site };
export type ReadAudit = Audit & { content: AuditContent };
export type SignedAudit = ReadAudit & { proof: Proof };

export interface AuditOptions extends Partial<AuditInput> {
  company?: CompanyWithSite;
}

export const SIGNER_RUT = '11.111.111-1';

export function randomRut(): string {
  const body = randomInt(60_000_000, 99_000_000);
  return `${body}-${rutCheckDigit(body)}`;
}

export async function createCompany(account: Account, details: Partial<CompanyInput> = {}): Promise<CompanyWithSite> {
  const company = await account.post('/companies', { name: 'Maestranza Ñielol', rut: randomRut(), ...details });
  const site = await account.post('/sites', { companyId: company.id, name: 'Planta Temuco', region: 'La Araucanía' });
  return { ...company, sites: [site], site };
}

/** Its items are `item-1`, `item-2` and so on. */
export function createTemplate(account: Account, itemCount = 10): Promise<ChecklistTemplate> {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index + 1}`,
    text: `El extintor ${index + 1} está vigente.`,
  }));
  return account.post('/checklist-templates', { name: 'Revisión de extintores', items });
}

/** A draft. It gets a company and a ten-item template of its own unless they are given. */
export async function createAudit(account: Account, { company, ...input }: AuditOptions = {}): Promise<ReadAudit> {
  const { id: companyId, site } = company ?? (await createCompany(account));
  const templateId = input.templateId ?? (await createTemplate(account)).id;
  return account.post('/audits', { companyId, siteId: site.id, ...input, templateId });
}

/** A failing answer as a device makes it: the auditor's, due in a week. */
export function failing(audit: Audit, itemId: string, finding: Partial<AnswerFinding> = {}): AnswerEdit {
  const assignment = { severity: 'medium', ownerId: audit.auditorId, dueDate: addDays(chileDay(), 7) } as const;
  return { itemId, result: 'fails', finding: { id: findingIdFor(audit.rootId, itemId), ...assignment, ...finding } };
}

/** One answer for each result, from the audit's first item on. */
export function answersFor(audit: Audit, results: Result[]): AnswerEdit[] {
  return audit.items
    .slice(0, results.length)
    .map(({ id }, index) => (results[index] === 'fails' ? failing(audit, id) : { itemId: id, result: results[index] }));
}

export function answerAudit(account: Account, audit: { id: string }, answers: AnswerEdit[]): Promise<ReadAudit> {
  return account.patch(`/audits/${audit.id}/answers`, { answers });
}

/** An audit that is ready to sign, with one item for each result. */
export async function createAnsweredAudit(
  account: Account,
  { results = ['complies', 'fails', 'na'], ...options }: AuditOptions & { results?: Result[] } = {},
): Promise<ReadAudit> {
  const templateId = options.templateId ?? (await createTemplate(account, results.length)).id;
  const audit = await createAudit(account, { ...options, templateId });
  return answerAudit(account, audit, answersFor(audit, results));
}

/** The body that signs a record as it was last read, with a drawn signature already uploaded. */
export async function signatureFor(account: Account, { content }: Pick<SignInput, 'content'>): Promise<SignInput> {
  return { signatureKey: await account.upload(await makeSignature(), { name: 'firma.png' }), rut: SIGNER_RUT, content };
}

export async function signAudit(account: Account, audit: ReadAudit): Promise<SignedAudit> {
  return account.post(`/audits/${audit.id}/sign`, await signatureFor(account, audit));
}

/** Its PDF may still be on the way: see `waitForSeal`. */
export async function createSignedAudit(
  account: Account,
  options?: Parameters<typeof createAnsweredAudit>[1],
): Promise<SignedAudit> {
  return signAudit(account, await createAnsweredAudit(account, options));
}

export function waitForSeal(account: Account, { id }: { id: string }): Promise<SignedAudit & { pdfKey: string }> {
  return until('the sealed PDF', async () => {
    const audit = await account.get(`/audits/${id}`);
    return audit.pdfKey && audit;
  });
}

/** A signed-in colleague of `admin`, with the same password. It writes the rows, which is quicker than an invite. */
export async function createUser(
  { database }: { database: Pick<TestDatabase, 'query'> },
  admin: Account,
  role: Role,
  { name = 'Bruno Peña', email = uniqueEmail(), password }: { name?: string; email?: string; password?: string } = {},
): Promise<Account> {
  await database.query(
    `WITH credential AS (
       INSERT INTO credentials (id, password_hash) SELECT gen_random_uuid(), password_hash
       FROM credentials JOIN users ON auth_uid = credentials.id WHERE users.id = $1 RETURNING id)
     INSERT INTO users (id, org_id, auth_uid, name, email, role, active, created_at)
     SELECT gen_random_uuid(), $2, id, $3, $4, $5, true, now() FROM credential`,
    [admin.user.id, admin.user.orgId, name, email, role],
  );
  return logIn(admin.url, email, password);
}

export async function timelineOf(account: Account, { id }: { id: string }): Promise<TimelineEntry[]> {
  return (await account.get(`/timeline?entityId=${id}&limit=200`)).items;
}

export async function actionsOn(account: Account, record: { id: string }): Promise<string[]> {
  return (await timelineOf(account, record)).map(({ action }) => action);
}

export async function findingsIn(account: Account, { companyId }: { companyId: string }): Promise<Finding[]> {
  return (await account.get(`/findings?companyId=${companyId}&limit=200`)).items;
}

/** The one finding of a new, unsigned audit. */
export async function createFinding(
  account: Account,
  company: CompanyWithSite,
  { note, ...assignment }: Partial<AnswerFinding> & { note?: string } = {},
): Promise<Finding> {
  const audit = await createAudit(account, { company });
  await answerAudit(account, audit, [{ ...failing(audit, 'item-1', assignment), note }]);
  return account.get(`/findings/${findingIdFor(audit.id, 'item-1')}`);
}

export async function createSchedule(
  account: Account,
  company: CompanyWithSite,
  details: Partial<ScheduleInput> = {},
): Promise<InspectionSchedule> {
  const templateId = details.templateId ?? (await createTemplate(account, 1)).id;
  const place = { companyId: company.id, siteId: company.site.id, ownerId: account.user.id };
  return account.post('/inspection-schedules', {
    ...place,
    templateId,
    frequency: 'weekly',
    startsOn: chileDay(),
    ...details,
  });
}
