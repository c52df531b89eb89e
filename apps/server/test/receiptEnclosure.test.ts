import { beforeEach, expect, test } from 'vitest';
import type { Worker } from '@treile/domain';
import { createCompany } from '../../../test/support/records';
import { createCrew, mailedLink, submitLink } from '../../../test/support/signing';
import { useServer } from './useServer';

const DOCUMENT_TEXT = 'Artículo 1. Use siempre su casco.';

const server = useServer();
let worker: Worker;
let signingLink: string;

beforeEach(async () => {
  const { admin } = server;
  [worker] = await createCrew(admin, await createCompany(admin), 1);
  const fileKey = await admin.upload(Buffer.from(DOCUMENT_TEXT), { name: 'Reglamento.txt' });
  const { id: documentId } = await admin.post('/documents', { fileKey });
  const receipt = await admin.post('/document-receipts', { workerId: worker.id, documentId });
  await admin.post(`/documents/${documentId}/versions`, { fileKey: await admin.upload(Buffer.from('Otra versión')) });
  await admin.post(`/document-receipts/${receipt.id}/send`);
  signingLink = await mailedLink(server.inbox, worker);
});

test("a receipt's signing page links to the version that the worker signs for", async () => {
  const html = await (await fetch(signingLink)).text();
  const [, documentPath] = /href="([^"]+\/document)"/.exec(html)!;
  expect(await (await fetch(server.url + documentPath)).text()).toBe(DOCUMENT_TEXT);
});

test('a used link no longer serves the document', async () => {
  await submitLink(signingLink, worker);
  expect(await (await fetch(`${signingLink}/document`)).text()).toContain('Ya firmado');
});

test("the signer's copy has the document attached", async () => {
  await submitLink(signingLink, worker);
  const { attachments } = await server.inbox.waitFor(worker.email!, /Su copia/);
  expect(String(attachments.find(({ filename }) => filename === 'Reglamento.txt')?.content)).toBe(DOCUMENT_TEXT);
});
