import type { Committee, Minutes } from '@treile/domain';
import { beforeEach, expect, test } from 'vitest';
import { Account, Client, PASSWORD, uniqueEmail } from '../../../test/support/client';
import { createCompany, createUser, type CompanyWithSite } from '../../../test/support/records';
import { createCommittee, createCrew, createMinutes } from '../../../test/support/signing';
import { createWorker } from '../../../test/support/workforce';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();
let company: CompanyWithSite;
let crew: Awaited<ReturnType<typeof createCrew>>;
let committee: Committee;

beforeEach(async () => {
  company = await createCompany(server.admin);
  crew = await createCrew(server.admin, company);
  committee = await createCommittee(server.admin, company, crew, { siteId: company.site.id });
});

async function createSentMinutes(): Promise<Minutes> {
  const draft = await createMinutes(server.admin, committee);
  return server.admin.post(`/minutes/${draft.id}/send`);
}

async function acceptMemberInvite(email: string) {
  await server.admin.post('/invites', { email, role: 'member' });
  const code = (await server.inbox.waitFor(email, /le invita/)).links[0]!.split('/').at(-1);
  const signIn = await new Client(server.url).post('/auth/invite/accept', {
    code,
    name: 'Luis Soto',
    password: PASSWORD,
  });
  return new Account(server.url, signIn);
}

test('a meeting cannot be cancelled once its minutes are sent', async () => {
  const { meetingId } = await createSentMinutes();
  await expectRefusal(server.admin.raw('PATCH', `/meetings/${meetingId}`, { state: 'cancelled' }), 409, 'has_minutes');
  expect(await server.admin.get(`/meetings/${meetingId}`)).toMatchObject({ state: 'held' });
});

test('a meeting can be corrected after its minutes return to draft', async () => {
  const { id, meetingId } = await createSentMinutes();
  await server.admin.post(`/minutes/${id}/withdraw`);
  expect(await server.admin.patch(`/meetings/${meetingId}`, { place: 'Casino' })).toMatchObject({ place: 'Casino' });
});

test("minutes name their committee's site", async () => {
  expect((await createSentMinutes()).sitting.siteName).toBe(company.site.name);
});

test('a deactivated worker is marked in their seat', async () => {
  await server.admin.patch(`/workers/${crew[0].id}`, { active: false });
  const { members } = await server.admin.get<Committee>(`/committees/${committee.id}`);
  expect(members.filter(({ active }) => !active)).toMatchObject([{ workerId: crew[0].id }]);
});

test("a user who is invited at a seated worker's address sees that committee", async () => {
  const member = await acceptMemberInvite(crew[0].email!);
  expect((await member.get('/committees')).items).toMatchObject([{ id: committee.id }]);
});

test('an address that two workers share links no seat', async () => {
  await server.admin.patch(`/workers/${crew[1].id}`, { email: crew[0].email });
  const member = await acceptMemberInvite(crew[0].email!);
  expect((await member.get('/committees')).items).toEqual([]);
});

test('a signed-in titular gets the signing page of their own seat', async () => {
  const member = await acceptMemberInvite(crew[1].email!);
  const { url } = await member.post(`/minutes/${(await createSentMinutes()).id}/own-link`);
  expect(await (await fetch(url)).text()).toContain(`value="${crew[1].name}"`);
});

test('a user with no seat gets no signing link of their own', async () => {
  await expectRefusal(
    server.admin.raw('POST', `/minutes/${(await createSentMinutes()).id}/own-link`),
    404,
    'not_found',
  );
});

async function replaceFirstTitular() {
  const successor = await createWorker(server.admin, company, { name: 'Nora Vidal', email: uniqueEmail() });
  const seat = committee.members.find(({ workerId }) => workerId === crew[0].id)!;
  await server.admin.patch(`/committee-members/${seat.id}`, { workerId: successor.id });
}

test("resending minutes keeps a signer's RUT and address after their seat passes to someone else", async () => {
  const { id } = await createSentMinutes();
  await replaceFirstTitular();
  const { signers } = await server.admin.post<Minutes>(`/minutes/${id}/send`);
  expect(signers[0]).toMatchObject({ signerName: crew[0].name, signerRut: crew[0].rut, signerEmail: crew[0].email });
});

test('a replaced member no longer sees the committee', async () => {
  const member = await acceptMemberInvite(crew[0].email!);
  await replaceFirstTitular();
  expect((await member.get('/committees')).items).toEqual([]);
});

test("HR gets no signing link by naming themselves as a titular's user", async () => {
  const hr = await createUser(server, server.admin, 'hr');
  const { id } = await createSentMinutes();
  await hr.patch(`/committee-members/${committee.members[0]!.id}`, { userId: hr.user.id });
  await expectRefusal(hr.raw('POST', `/minutes/${id}/own-link`), 404, 'not_found');
});
