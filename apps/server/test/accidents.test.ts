import { chileDay, daysFromNow, OIRL_TITLE } from '@treile/domain';
import { beforeAll, expect, test } from 'vitest';
import { addCause, createAccident, signReport } from '../../../test/support/accidents';
import { uniqueEmail } from '../../../test/support/client';
import { pdfText } from '../../../test/support/pdf';
import { createCompany, signatureFor, SIGNER_RUT, type CompanyWithSite } from '../../../test/support/records';
import { verifySeal } from '../../../test/support/seal';
import { mailedLink, sealedPdf, submitLink } from '../../../test/support/signing';
import { expectRefusal, statusesOf } from './refusal';
import { useServer } from './useServer';

const server = useServer();
let company: CompanyWithSite;
beforeAll(async () => void (company = await createCompany(server.admin)));

test('check 11: the signed report holds the tree, statements and actions, and only leave and folio run on', async () => {
  const { admin } = server;
  const accident = await createAccident(admin, company, { lostDays: 12, criteria: ['fall'] });
  const path = `/accidents/${accident.id}`;
  const injury = await addCause(admin, accident, 'Fractura de muñeca');
  const slip = await addCause(admin, accident, 'La escala se deslizó', {
    parentId: injury.id,
    kind: 'cause',
    label: 'provocó',
  });
  const root = await addCause(admin, accident, 'Nadie revisa las escalas', { parentId: slip.id, kind: 'root' });
  const witness = { name: 'Rosa Huenchul', email: uniqueEmail(), rut: SIGNER_RUT };
  const statement = await admin.post('/witness-statements', {
    ...witness,
    accidentId: accident.id,
    text: 'Vi que faltaba una zapata.',
  });
  await admin.post(`/witness-statements/${statement.id}/send`);
  await submitLink(await mailedLink(server.inbox, witness), witness);
  const assignment = { severity: 'high', ownerId: admin.user.id, dueDate: chileDay() };
  await admin.post('/findings', {
    ...assignment,
    sourceType: 'investigation',
    sourceId: accident.id,
    causeNodeId: root.id,
    description: 'Inspección mensual',
  });
  expect((await admin.get(path)).state).toBe('investigating');

  await signReport(admin, accident);
  const pdf = await sealedPdf(admin, path);
  expect(verifySeal(pdf)).toBe(true);
  const printed = await pdfText(pdf);
  for (const words of [
    OIRL_TITLE,
    injury.text,
    slip.text,
    root.text,
    'provocó',
    'cadena',
    'Firmada aparte',
    statement.text,
    'Inspección mensual 3 Alta',
    'SEREMI de Salud Sin registrar',
  ])
    expect(printed).toContain(words);

  for (const [where, body] of [
    [path, { description: 'Otra', lostDays: 1 }],
    [`/cause-nodes/${root.id}`, { text: 'Otra' }],
  ] as const)
    await expectRefusal(admin.raw('PATCH', where, body), 409, 'signed_and_locked');
  expect(await admin.patch(path, { lostDays: 45, diatFolio: 'A-1' })).toMatchObject({
    lostDays: 45,
    state: 'closed',
    description: accident.description,
  });

  await admin.post(`${path}/versions`);
  const { reports } = await signReport(admin, accident);
  expect(reports.map(({ folio }) => folio)).toEqual(['OIRL-0001', 'OIRL-0001']);
  expect(await pdfText(await sealedPdf(admin, path))).toContain('a la firma 45');
  expect(await pdfText(await admin.download(reports[0]!.pdfKey!))).toContain('a la firma 12');
});

test('a cycle is refused, also when two moves that together make one arrive at once', async () => {
  const { admin } = server;
  const accident = await createAccident(admin, company);
  const injury = await addCause(admin, accident, 'Lesión');
  const [a, b] = [
    await addCause(admin, accident, 'A', { parentId: injury.id }),
    await addCause(admin, accident, 'B', { parentId: injury.id }),
  ];
  const moves = [
    admin.raw('PATCH', `/cause-nodes/${a.id}`, { parentId: b.id }),
    admin.raw('PATCH', `/cause-nodes/${b.id}`, { otherEffectIds: [a.id] }),
  ];
  expect(await statusesOf(moves)).toEqual([200, 400]);
  await admin.delete(`/cause-nodes/${b.id}`);
  expect((await admin.get(`/accidents/${accident.id}`)).nodes).toEqual([injury, a]);
});

test('a report needs a person unless it is an incident, a past date, and a tree before it is signed', async () => {
  const { admin } = server;
  const report = { companyId: company.id, kind: 'work', occurredAt: new Date(), description: 'Cayó una carga' };
  await expectRefusal(admin.raw('POST', '/accidents', report), 400, 'invalid', 'persona afectada');
  expect(
    await expectRefusal(admin.raw('POST', '/accidents', { ...report, occurredAt: daysFromNow(2) }), 400, 'invalid'),
  ).toHaveProperty('occurredAt');
  const incident = await admin.post('/accidents', { ...report, kind: 'incident' });
  await expectRefusal(
    admin.raw('POST', `/accidents/${incident.id}/oirl`, await signatureFor(admin, incident)),
    409,
    'no_causes',
  );
});
