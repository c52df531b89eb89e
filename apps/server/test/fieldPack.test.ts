import { findingIdFor } from '@treile/domain';
import { expect, test } from 'vitest';
import {
  answerAudit,
  createAnsweredAudit,
  createCompany,
  createSignedAudit,
  createUser,
  failing,
  findingsIn,
} from '../../../test/support/records';
import { builtInTemplates } from '../src/api/checklist-templates/built-in';
import { useServer } from './useServer';

const server = useServer();
const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();

test("the pack holds one company's open work whole, with its sites, checklists and people", async () => {
  const { admin } = server;
  const company = await createCompany(admin);
  const { content: _content, ...draft } = await createAnsweredAudit(admin, { company });
  const [signed, archived] = [await createSignedAudit(admin, { company }), await createSignedAudit(admin, { company })];
  await admin.post(`/audits/${archived.id}/archive`);
  await createAnsweredAudit(admin);

  const pack = await admin.get(`/field-pack?companyId=${company.id}`);
  expect(idsOf(pack.audits)).toEqual(idsOf([draft, signed]));
  expect(pack.audits).toContainEqual(draft);
  expect(pack.findings).toMatchObject(Array(3).fill({ companyId: company.id }));
  expect(pack.companies).toContainEqual(expect.objectContaining({ id: company.id, sites: company.sites }));
  expect(idsOf(pack['checklist-templates'])).toEqual(
    expect.arrayContaining([...idsOf(builtInTemplates), draft.templateId]),
  );
  expect(pack.users).toContainEqual({
    id: admin.user.id,
    name: admin.user.name,
    role: 'admin',
    active: true,
    email: admin.user.email,
  });
});

test('a committee member gets their own findings and that company, and no audits', async () => {
  const { admin } = server;
  const member = await createUser(server, admin, 'member');
  const [audit] = [await createAnsweredAudit(admin), await createCompany(admin)];
  expect((await member.get('/companies')).items).toEqual([]);
  await answerAudit(admin, audit, [failing(audit, 'item-1', { ownerId: member.user.id })]);

  const theirs = [{ id: findingIdFor(audit.id, 'item-1') }];
  expect(await member.get(`/field-pack?companyId=${audit.companyId}`)).toMatchObject({
    audits: [],
    'checklist-templates': [],
    companies: [{ id: audit.companyId }],
    findings: theirs,
  });
  expect(await findingsIn(member, audit)).toMatchObject(theirs);
  expect(idsOf((await member.get('/sites')).items)).toEqual([audit.siteId]);
});
