import {
  chileDay,
  contentOf,
  factsToSign,
  type Committee,
  type Minutes,
  type PpeDelivery,
  type SignableKind,
  type SignableRecord,
  type TrainingInput,
  type TrainingSession,
  type Worker,
  signableRules,
} from '@treile/domain';
import { uniqueEmail, type Account } from './client';
import type { Inbox } from './inbox';
import { makeSignature } from './photos';
import type { CompanyWithSite } from './records';
import { until } from './until';
import { createWorker } from './workforce';

const NAMES = ['Inés Muñoz', 'José Ñanco', 'Raúl Agüero'];

/** Up to three workers with e-mail, in alphabetical order. */
export function createCrew(account: Account, company: CompanyWithSite, count = 3) {
  return Promise.all(
    NAMES.slice(0, count).map((name) => createWorker(account, company, { name, email: uniqueEmail() })),
  ) as Promise<[Worker, Worker, Worker]>;
}

export function createTraining(
  account: Account,
  company: CompanyWithSite,
  crew: { id: string }[],
  details: Partial<TrainingInput> = {},
): Promise<TrainingSession> {
  return account.post('/training-sessions', {
    companyId: company.id,
    topic: 'Uso de extintores',
    instructor: 'Ana Muñoz',
    date: chileDay(),
    hours: 1.5,
    attendeeIds: crew.map(({ id }) => id),
    ...details,
  });
}

export function createDelivery(account: Account, worker: Worker, details: object = {}): Promise<PpeDelivery> {
  return account.post('/ppe-deliveries', {
    workerId: worker.id,
    items: [{ name: 'Guantes', qty: 2, size: 'M', replaceMonths: 3 }],
    ...details,
  });
}

export async function createCommittee(
  account: Account,
  company: CompanyWithSite,
  titulars: Worker[],
  details: object = {},
): Promise<Committee> {
  const { id } = await account.post('/committees', {
    companyId: company.id,
    name: 'Comité de planta',
    constitutedOn: chileDay(),
    ...details,
  });
  for (const [index, { id: workerId }] of titulars.entries())
    await account.post('/committee-members', {
      committeeId: id,
      workerId,
      side: index % 2 ? 'worker' : 'employer',
      kind: 'titular',
    });
  return account.get(`/committees/${id}`);
}

export async function createMinutes(
  account: Account,
  committee: Committee,
  details: object = {},
  meeting: object = {},
): Promise<Minutes> {
  const { id: meetingId } = await account.post('/meetings', {
    committeeId: committee.id,
    scheduledAt: new Date(Date.now() - 1000),
    ...meeting,
  });
  return account.post('/minutes', { meetingId, body: 'Se revisaron los accidentes del mes.', ...details });
}

/** The body with which a device signs for one of a record's signers. */
export async function deviceSignature(
  account: Account,
  company: CompanyWithSite,
  kind: SignableKind,
  record: SignableRecord,
  index = 0,
) {
  const signer = record.signers[index]!;
  const parties = {
    [company.id]: { name: company.name, rut: company.rut },
    [signer.workerId!]: { name: signer.signerName, rut: signer.signerRut! },
    [account.user.id]: { name: account.user.name },
  };
  const content = contentOf(
    kind,
    factsToSign(kind, record, signer),
    (id) => parties[id] ?? { name: company.sites.find((site) => site.id === id)!.name },
  );
  return {
    signerId: signer.id,
    signatureKey: await account.upload(await makeSignature(index), { name: 'firma.png' }),
    content,
  };
}

export async function signOnDevice<Of extends SignableRecord>(
  account: Account,
  company: CompanyWithSite,
  kind: SignableKind,
  record: Of,
  index = 0,
): Promise<Of> {
  return account.post(
    `/${signableRules[kind].collection}/${record.id}/signatures`,
    await deviceSignature(account, company, kind, record, index),
  );
}

export async function mailedLink(inbox: Inbox, { email }: { email: string | null }): Promise<string> {
  return (await inbox.waitFor(email!, /[Ff]irma/)).links[0]!;
}

export async function submitLink(
  url: string,
  { name, rut }: { name: string; rut: string },
  changes: Record<string, string> = {},
) {
  const signature = `data:image/png;base64,${(await makeSignature()).toString('base64')}`;
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ name, rut, consent: 'on', signature, ...changes }),
  });
  return { status: response.status, page: await response.text(), signature };
}

export async function sealedPdf(account: Account, path: string): Promise<Buffer> {
  return account.download(
    await until('the sealed PDF', () => account.get(path).then((record) => record.pdfKey ?? record.oirlPdfKey)),
  );
}
