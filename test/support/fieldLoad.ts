import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Audit, IntegrityResult } from '@treile/domain';
import { Account, Client, fileForm } from './client';
import { makePhoto, makeSignature } from './photos';
import { createCompany, createTemplate, failing, SIGNER_RUT } from './records';
import { until } from './until';

/**
 * Devices that each upload a photo, take an audit and sign it, over and over. Like the real queue, they repeat a request with
 * the same key until one of `urls` takes it. `stop` resolves with the audits that were acknowledged.
 */
export async function startFieldLoad(account: Account, urls: string[], devices = 3) {
  const [company, template, photo, drawing] = await Promise.all([
    createCompany(account),
    createTemplate(account, 2),
    makePhoto(0, { width: 320, height: 240 }),
    makeSignature(),
  ]);
  const load = { signed: [] as string[], setbacks: 0, running: true, photo };
  let turn = 0;

  async function insist(path: string, body: unknown) {
    const headers = { 'idempotency-key': randomUUID() };
    for (;;) {
      const reply = await new Client(urls[turn++ % urls.length]!, account.token)
        .raw('POST', path, body, headers)
        .catch(() => undefined);
      if (reply && reply.status < 300) return reply.body;
      if (reply && reply.status < 500) throw new Error(`${path} was refused: ${reply.body.message}`);
      load.setbacks += 1;
      await pause(50);
    }
  }

  async function work() {
    while (load.running) {
      const [id, photoKey, signatureKey] = [randomUUID(), randomUUID(), randomUUID()];
      await insist('/files', fileForm(photo, { key: photoKey }));
      await insist('/files', fileForm(drawing, { key: signatureKey }));
      const answers = [
        { ...failing({ rootId: id, auditorId: account.user.id } as Audit, 'item-1'), photoKeys: [photoKey] },
        { itemId: 'item-2', result: 'complies' },
      ];
      const { content } = await insist('/audits', {
        id,
        companyId: company.id,
        siteId: company.site.id,
        templateId: template.id,
        answers,
      });
      await insist(`/audits/${id}/sign`, { signatureKey, rut: SIGNER_RUT, content });
      load.signed.push(id);
      await pause(300);
    }
  }

  const working = Promise.all(Array.from({ length: devices }, work));
  return Object.assign(load, {
    async stop() {
      load.running = false;
      await working;
      return load.signed;
    },
  });
}

export async function checkIntegrity(admin: Account): Promise<IntegrityResult> {
  await admin.post('/organization/integrity');
  return until('the check', async () => (await admin.get('/organization/integrity')).last.result);
}
