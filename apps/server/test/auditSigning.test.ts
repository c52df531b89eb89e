import { randomUUID } from 'node:crypto';
import { auditContent, editAnswers, type Audit, type Result } from '@treile/domain';
import { describe, expect, test } from 'vitest';
import { register } from '../../../test/support/client';
import {
  actionsOn,
  answerAudit,
  answersFor,
  createAnsweredAudit,
  createAudit,
  createCompany,
  createSignedAudit,
  createUser,
  findingsIn,
  randomRut,
  signatureFor,
  signAudit,
  SIGNER_RUT,
  waitForSeal,
  type ReadAudit,
} from '../../../test/support/records';
import { Users } from '../src/database/models';
import { lockOwned, updateRecord } from '../src/services/records';
import { runWork } from '../src/services/timeline/work';
import { expectRefusal, statusesOf } from './refusal';
import { smallJpeg } from './smallJpeg';
import { useServer } from './useServer';

const server = useServer();

async function trySigning(audit: ReadAudit, changes = {}, signer = server.admin) {
  return signer.raw('POST', `/audits/${audit.id}/sign`, { ...(await signatureFor(signer, audit)), ...changes });
}

test('6 complying, 2 failing and 2 N/A sign at 75 % with 2 open findings and a PDF of the evidence', async () => {
  const { admin } = server;
  const results: Result[] = [...Array(6).fill('complies'), 'fails', 'fails', 'na', 'na'];
  const draft = await createAnsweredAudit(admin, { results });
  const photoKeys = [await admin.upload(await smallJpeg(1)), await admin.upload(await smallJpeg(2))];
  await signAudit(admin, await answerAudit(admin, draft, [{ itemId: 'item-7', photoKeys }]));

  const audit = await waitForSeal(admin, draft);
  expect(audit).toMatchObject({ state: 'signed', compliancePct: 75 });
  expect(await findingsIn(admin, audit)).toMatchObject([{ state: 'open' }, { state: 'open' }]);
  expect(await actionsOn(admin, audit)).toEqual(['created', 'answered', 'answered', 'signed', 'sealed']);
  const pdf = await admin.download(audit.pdfKey);
  for (const key of [...photoKeys, audit.signatureKey]) {
    expect(pdf.includes(await admin.get<Buffer>(`/files/${key}?preview=true`))).toBe(true);
  }
});

test('a signed audit refuses every change and offers a new version', async () => {
  const { admin } = server;
  const audit = await createSignedAudit(admin);
  const path = `/audits/${audit.id}`;
  for (const reply of [
    admin.raw('PATCH', `${path}/answers`, { answers: [{ itemId: 'item-1', result: 'na' }] }),
    admin.raw('PATCH', path, { subject: 'Otro' }),
    admin.raw('DELETE', path),
    trySigning(audit),
  ]) {
    await expectRefusal(reply, 409, 'signed_and_locked', 'nueva versión');
  }
  expect(await admin.get(path)).toMatchObject({ subject: '', answers: audit.answers });
});

test('signing needs every item answered', async () => {
  await expectRefusal(trySigning(await createAudit(server.admin)), 409, 'unanswered', '10 ítems pendientes');
});

test('of two signatures at once one stands, and folios run on without gaps', async () => {
  const company = await createCompany(server.admin);
  const first = await createAnsweredAudit(server.admin, { company });
  expect(await statusesOf([trySigning(first), trySigning(first)])).toEqual([200, 409]);
  expect((await createSignedAudit(server.admin, { company })).proof.folio).toMatch(/-0002$/);
});

test("the signer's RUT is asked once and remembered", async () => {
  const signer = await register(server.url);
  const audit = await createAnsweredAudit(signer);
  await expectRefusal(trySigning(audit, { rut: undefined }, signer), 400, 'invalid', 'Escriba su RUT');
  await createSignedAudit(signer);
  const { body } = await trySigning(audit, { rut: undefined }, signer);
  expect(body.proof.signatures).toMatchObject([{ signerName: signer.user.name, signerRut: SIGNER_RUT }]);
});

describe('a signature taken offline', () => {
  test('holds over content that the device built before the server knew of the audit', async () => {
    const phone = server.admin.at('2026-06-01T15:00:00.000Z');
    const company = await createCompany(phone);
    const id = randomUUID();
    const blank: Audit = { ...(await createAudit(phone, { company })), id, rootId: id };
    const edits = answersFor(blank, Array(10).fill('fails')).toReversed();
    const parties = {
      [company.id]: { name: company.name, rut: company.rut },
      [company.site.id]: { name: company.site.name },
      [phone.user.id]: { name: phone.user.name },
    };
    const content = auditContent({ ...blank, answers: editAnswers([], edits) }, (partyId) => parties[partyId]);

    const sent = await phone.post('/audits', { ...blank, answers: edits });
    expect(await signAudit(phone, { ...sent, content })).toMatchObject({
      content,
      signedAt: '2026-06-01T15:00:00.000Z',
    });
  });

  test('holds, with the names that were seen, after a surname, a site and a RUT are corrected', async () => {
    const { admin, services } = server;
    const auditor = await createUser(server, admin, 'specialist', { name: 'Bruno Pena' });
    const audit = await createAnsweredAudit(auditor);
    await runWork({ services, orgId: admin.user.orgId }, admin.user, async (work) =>
      updateRecord(work, 'user', await lockOwned(work, Users, auditor.user.id), { name: 'Bruno Peña' }),
    );
    await admin.patch(`/companies/${audit.companyId}`, { name: 'Otra razón social', rut: randomRut() });
    await admin.patch(`/sites/${audit.siteId}`, { name: 'Planta Padre Las Casas' });
    expect((await signAudit(auditor, audit)).content).toEqual(audit.content);
  });

  test.each(['2024', 'true', "O'Higgins $1 \\", '2026-01-01'])('holds for a site once called %s', async (name) => {
    const { admin } = server;
    const company = await createCompany(admin);
    await admin.patch(`/sites/${company.site.id}`, { name });
    const audit = await createAnsweredAudit(admin, { company });
    await admin.patch(`/sites/${company.site.id}`, { name: 'Planta nueva' });
    expect((await signAudit(admin, audit)).content.parties[audit.siteId]).toEqual({ name });
  });

  test('is refused once an answer has changed, and the audit can be signed afresh', async () => {
    const seen = await createAnsweredAudit(server.admin);
    const current = await answerAudit(server.admin, seen, [{ itemId: 'item-1', result: 'na' }]);
    await expectRefusal(trySigning(seen), 409, 'content_changed', 'vuelva a firmar');
    expect((await trySigning(current)).body.state).toBe('signed');
  });

  test('is refused with a name that the person never had, even one lent by a record with their id', async () => {
    const { admin } = server;
    const { id } = admin.user;
    const audit = await createAnsweredAudit(admin);
    audit.content.parties[id] = { name: 'Otra Persona' };
    await expectRefusal(trySigning(audit), 409, 'content_changed');

    await admin.raw('POST', '/sites', { id, companyId: audit.companyId, name: 'Otra Persona', region: 'Maule' });
    await admin.raw('PATCH', `/sites/${id}`, { name: 'Bodega' });
    await expectRefusal(trySigning(audit), 409, 'content_changed');
  });
});
