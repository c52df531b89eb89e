import { rename } from 'node:fs/promises';
import { pino } from 'pino';
import { beforeAll, expect, it } from 'vitest';
import { startSourcePdfRenderer } from '../../../dev/pdf';
import { makeTestSeal } from '../../../dev/seal';
import { makePhoto } from '../../../test/support/photos';
import {
  answerAudit,
  createAnsweredAudit,
  createSignedAudit,
  signAudit,
  waitForSeal,
  type SignedAudit,
} from '../../../test/support/records';
import { sealFault } from '../../../test/support/seal';
import { until } from '../../../test/support/until';
import { filePath } from '../src/services/files/store';
import { sha256 } from '../src/services/hash';
import { sealProof } from '../src/services/signing/sealProof';
import { useServer } from './useServer';

const server = useServer({ parts: { logger: pino({ level: 'silent' }) } });
let sealed: SignedAudit & { pdfKey: string };
let pdf: Buffer;

beforeAll(async () => {
  sealed = await waitForSeal(server.admin, await createSignedAudit(server.admin));
  pdf = await server.admin.download(sealed.pdfKey);
});

/** A signed audit whose photo is off the volume until `mend`. Its job has failed twice, and now waits for a day. */
async function stuckAudit() {
  const { admin, database, services } = server;
  const photo = await makePhoto(1, { width: 80, height: 60 });
  const id = await admin.upload(photo);
  const draft = await answerAudit(admin, await createAnsweredAudit(admin), [{ itemId: 'item-1', photoKeys: [id] }]);
  const path = filePath(services, { id, sha256: sha256(photo) });
  await rename(path, `${path}.away`);
  const audit = await signAudit(admin, draft);
  for (const [attempts, wait] of [
    [1, '0 days'],
    [2, '1 day'],
  ]) {
    await until('the seal job to fail', async () => {
      const moved = await database.query(
        `SELECT pg_notify('jobs:insert', '{"count":1}') FROM graphile_worker.reschedule_jobs(
           ARRAY(SELECT id FROM graphile_worker.jobs WHERE key = $1 AND attempts >= $2), run_at := now() + $3::interval)`,
        [`${sealProof.name}:${audit.proof.id}`, attempts, wait],
      );
      return moved.length > 0;
    });
  }
  return { audit, mend: () => rename(`${path}.away`, path) };
}

it('seals the whole file, in a way that another verifier accepts', () => {
  expect(sealFault(pdf)).toBeNull();
});

it('breaks the seal when one byte changes, wherever it is', () => {
  for (const offset of [7, pdf.indexOf('stream') + 20, pdf.indexOf('/Reason') + 12, pdf.length - 3]) {
    const changed = Buffer.from(pdf);
    changed.writeUInt8(pdf.readUInt8(offset) ^ 1, offset);
    expect(sealFault(changed)).toBe('the content changed');
  }
  expect(sealFault(Buffer.concat([pdf, Buffer.from('\n')]))).toBe('the signature does not cover the whole file');
});

it('e-mails the signer the sealed PDF and where to verify it', async () => {
  const mail = await server.inbox.waitFor(server.admin.user.email, /Informe de auditoría, folio AUD-0001/);
  expect(mail.attachments.find(({ contentType }) => contentType === 'application/pdf')?.content.equals(pdf)).toBe(true);
  expect(mail.links).toContain(`${server.url}/verify/${sealed.proof.code}`);
});

it('shows a seal that keeps failing on its record, and seals it on a retry', async () => {
  const { audit, mend } = await stuckAudit();
  expect((await server.admin.get(`/audits/${audit.id}`)).proof).toMatchObject({ sealFailing: true, pdfKey: null });
  expect(await (await fetch(`${server.url}/verify/${audit.proof.code}`)).text()).toContain('aún no está sellado');
  await mend();
  await server.admin.post(`/proofs/${audit.proof.id}/retry`);
  expect((await waitForSeal(server.admin, audit)).proof.sealFailing).toBe(false);
});

it('seals once when the job runs twice at a time, and again later', async () => {
  const { audit, mend } = await stuckAudit();
  await mend();
  const run = () => sealProof.run({ services: server.services, orgId: server.admin.user.orgId }, audit.proof.id);
  await Promise.all([run(), run()]);
  const stored = await server.admin.download((await waitForSeal(server.admin, audit)).pdfKey);
  await run();
  const { items } = await server.admin.get(`/timeline?entityId=${audit.id}`);
  expect(items.filter(({ action }: { action: string }) => action === 'sealed')).toMatchObject([
    { data: { pdfSha256: sha256(stored) } },
  ]);
});

it('refuses to start with a wrong password or a file that is no certificate', async () => {
  await Promise.all([
    expect(startSourcePdfRenderer({ ...makeTestSeal(), password: 'otra' })).rejects.toThrow(/PKCS#12/),
    expect(startSourcePdfRenderer({ p12: Buffer.from('texto'), password: '' })).rejects.toThrow(/PKCS#12/),
  ]);
});
