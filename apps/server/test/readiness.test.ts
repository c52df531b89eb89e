import { createHash } from 'node:crypto';
import { addDays, chileDay, type ChecklistTemplate, type InformedWorker, type Readiness } from '@treile/domain';
import { expect, test } from 'vitest';
import { register, uniqueEmail } from '../../../test/support/client';
import { draftProgramme, publishFor, readyArchive, unzip } from '../../../test/support/inspection';
import { publish } from '../../../test/support/iper';
import { createAlert } from '../../../test/support/live';
import { pdfText } from '../../../test/support/pdf';
import { actionsOn, createCompany, createSignedAudit, findingsIn, SIGNER_RUT } from '../../../test/support/records';
import { verifySeal } from '../../../test/support/seal';
import {
  createCrew,
  createDelivery,
  createTraining,
  mailedLink,
  signOnDevice,
  submitLink,
} from '../../../test/support/signing';
import { createDocument, createWorker, csv, importOf, rosterRows } from '../../../test/support/workforce';
import { expectRefusal } from './refusal';
import { jobsDone, useServer } from './useServer';

const server = useServer();

async function statuses({ id }: { id: string }, ...numbers: number[]) {
  const { items } = await server.admin.get<Readiness>(`/readiness?companyId=${id}`);
  return items.filter(({ item }) => numbers.length === 0 || numbers.includes(item)).map(({ status }) => status);
}

test('an empty company has no evidence, its declared count sets its duties, and a signed audit answers the rest', async () => {
  const { admin } = server;
  const company = await createCompany(admin, { workerCount: 80 });
  expect(await statuses(company)).toHaveLength(60);
  expect(await statuses(company)).not.toContain('evidenced');
  expect(await statuses(company, 7, 30, 47)).toEqual(['not_applicable', 'not_applicable', 'missing']);
  await admin.post('/imports', await importOf(admin, company, 'workers', csv(rosterRows(101))));
  const { id: templateId } = (await admin.get('/checklist-templates')).items.find(
    ({ type }: ChecklistTemplate) => type === 'ds44',
  );
  await createSignedAudit(admin, { company, templateId, results: ['fails', ...Array(59).fill('complies')] });
  expect(await statuses(company, 1, 4, 21, 30, 41, 47)).toEqual([
    'missing',
    'evidenced',
    'missing',
    'missing',
    'evidenced',
    'not_applicable',
  ]);
});

test('risk information is never empty, and goes out of date only when the position or its own rows change', async () => {
  const { admin } = server;
  const company = await createCompany(admin);
  const matrix = await publishFor(admin, company, 'Soldador');
  const [welder, driver] = [
    await createWorker(admin, company, { name: 'A', position: 'Soldadora' }),
    await createWorker(admin, company, { name: 'B', position: 'Chofer' }),
  ];
  const standings = async () =>
    (await admin.get(`/informed-workers?companyId=${company.id}`)).items.map(
      ({ standing }: InformedWorker) => standing,
    );
  await expectRefusal(admin.raw('POST', '/risk-notices', { workerId: driver.id }), 400, 'invalid', 'qué riesgos');
  const notices = [await admin.post('/risk-notices', { workerId: welder.id })];
  expect(await standings()).toEqual(['pending', 'missing']);
  notices.push(await admin.post('/risk-notices', { workerId: driver.id, pickedIds: [matrix.rows[0]!.id] }));
  expect(notices.map((notice) => notice.risks.length)).toEqual([3, 1]);
  for (const notice of notices) await signOnDevice(admin, company, 'risk_notice', notice);
  expect(await statuses(company, 2, 21, 22)).toEqual(['missing', 'evidenced', 'missing']);

  await admin.patch(`/iper-matrices/${matrix.id}/rows`, {
    rows: [{ ...matrix.rows[1], controls: 'Otro', editedAt: undefined }],
  });
  expect(await standings()).toEqual(['current', 'current']);
  await publish(admin, matrix);
  expect(await standings()).toEqual(['outdated', 'current']);
  await admin.patch(`/workers/${driver.id}`, { position: 'Pintor' });
  expect([await standings(), await statuses(company, 21)]).toEqual([['outdated', 'outdated'], ['expired']]);
});

test('a programme is approved by link, its measures are findings but no corrective actions, and open ones carry over', async () => {
  const { admin } = server;
  const company = await createCompany(admin);
  const matrix = await publishFor(admin, company, '', 4);
  const approver = { name: 'Gloria Ejemplo', rut: SIGNER_RUT, email: uniqueEmail() };
  const { id, measures } = await draftProgramme(admin, matrix, { approverEmail: approver.email });
  expect(measures[0]).toMatchObject({ text: 'Control 4', severity: 'high', dueDate: addDays(chileDay(), 7) });
  await admin.post(`/work-programmes/${id}/send`);
  expect(await statuses(company, 8, 9, 10, 20)).toEqual(['evidenced', 'missing', 'evidenced', 'missing']);
  await submitLink(await mailedLink(server.inbox, approver), approver);
  await admin.post(`/work-programmes/${id}/evaluate`, { evaluation: 'Conforme' });
  expect(await statuses(company, 9, 20)).toEqual(['evidenced', 'evidenced']);
  expect((await admin.get(`/dashboard?companyId=${company.id}`)).openActions).toBe(0);
  expect((await admin.get(`/findings?companyId=${company.id}&group=corrective`)).items).toEqual([]);

  await admin.post(`/findings/${measures[0]!.id}/close`, { note: 'Hecho' });
  const next = await draftProgramme(admin, await publish(admin, matrix));
  await signOnDevice(admin, company, 'work_programme', await admin.post(`/work-programmes/${next.id}/send`));
  expect(await findingsIn(admin, next)).toHaveLength(measures.length + 1);
});

test("a folder's hashes match, its PDFs verify, alerts stay out and each download is logged", async () => {
  const admin = await register(server.url);
  const company = await createCompany(admin);
  const [worker, colleague] = await createCrew(admin, company, 2);
  const { id: documentId } = await createDocument(admin, {
    companyId: company.id,
    kind: 'internal_regulation',
    title: '../Reglamento: 2027',
  });
  await Promise.all([
    publishFor(admin, company, 'Soldador'),
    createAlert(admin, company),
    createSignedAudit(admin, { company }),
  ]);
  for (const { id: workerId } of [worker, colleague])
    await signOnDevice(
      admin,
      company,
      'document_receipt',
      await admin.post('/document-receipts', { workerId, documentId }),
    );
  await signOnDevice(admin, company, 'ppe_delivery', await createDelivery(admin, worker));
  const results = [{ workerId: worker.id, score: 90 }];
  await signOnDevice(
    admin,
    company,
    'training_session',
    await createTraining(admin, company, [worker], { kind: 'ppe', results }),
  );
  const { items } = await admin.get<Readiness>(`/readiness?companyId=${company.id}`);
  expect(items.filter(({ status }) => status === 'evidenced').map(({ item }) => item)).toEqual([
    5, 6, 14, 18, 19, 49, 51,
  ]);
  await jobsDone(server);

  const folder = await readyArchive(admin, '/inspection-folders', { companyId: company.id });
  const {
    '00 Índice.pdf': index,
    'SHA256SUMS.txt': sums,
    ...files
  } = await unzip(await (await fetch(folder.url)).arrayBuffer());
  expect(Object.keys(files).map((name) => name.replace(/ .*\/(...).*/, ' $1'))).toEqual([
    '01 AUD',
    '02 MAT',
    '03 EPP',
    '10 DOC',
    '10 REC',
    '10 REC',
    '15 Reg',
  ]);
  const printed = await pdfText(index!);
  for (const [name, bytes] of Object.entries(files)) {
    const hash = createHash('sha256').update(bytes).digest('hex');
    expect(printed).toContain(`${name.split('/')[1]} ${hash}`);
    expect(String(sums)).toContain(`${hash}  ${name}\n`);
    expect(!name.endsWith('.pdf') || verifySeal(bytes)).toBe(true);
  }
  expect(verifySeal(index!)).toBe(true);
  expect(printed).toContain('2 personas sin su información de riesgos firmada');
  expect(printed).not.toContain('Desmayo');
  expect(await actionsOn(admin, folder)).toEqual(['created', 'built', 'linked', 'downloaded']);

  const personal = await readyArchive(admin, '/inspection-folders', { companyId: company.id, workerId: colleague.id });
  expect(Object.keys(await unzip(await (await fetch(personal.url)).arrayBuffer())).slice(1, -1)).toEqual([
    expect.stringContaining(colleague.name),
  ]);
  expect((await fetch(`${personal.url}x`)).status).toBe(404);
});
