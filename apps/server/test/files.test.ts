import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { fileForm, type Account, type FileOptions } from '../../../test/support/client';
import {
  answerAudit,
  createAnsweredAudit,
  createAudit,
  createUser,
  failing,
  signAudit,
  SIGNER_RUT,
  waitForSeal,
} from '../../../test/support/records';
import { expectRefusal } from './refusal';
import { smallJpeg } from './smallJpeg';
import { useServer } from './useServer';

const MB = 2 ** 20;
const server = useServer();
const send = (bytes: Buffer, options?: FileOptions) => server.admin.raw('POST', '/files', fileForm(bytes, options));
const grey = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: '#888' } });
const uploadPhoto = async (account = server.admin) => account.upload(await smallJpeg(1));

test('a photo comes back byte for byte, under its name, as a download', async () => {
  const photo = await smallJpeg(1);
  const key = await server.admin.upload(photo, { name: 'señalización ≥ 2.jpg' });
  const { body, headers } = await server.admin.raw('GET', `/files/${key}`);
  expect(body.equals(photo)).toBe(true);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(decodeURIComponent(headers.get('content-disposition') ?? '')).toMatch(/^attachment.*señalización ≥ 2\.jpg/);
});

test('the preview of a sideways photo is small and upright', async () => {
  const key = await server.admin.upload(await grey(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer());
  const preview = await server.admin.get<Buffer>(`/files/${key}?preview=true`);
  expect(await sharp(preview).metadata()).toMatchObject({ width: 540, height: 720 });
});

async function makeCorruptJpeg() {
  const photo = Buffer.from(await smallJpeg(1));
  // A second start-of-image marker inside the scan is a fatal decoder error.
  photo.writeUInt16BE(0xffd8, photo.length - 1000);
  return photo;
}

test('an image with corrupt scan data is refused as a signature', async () => {
  const { admin } = server;
  const { id, content } = await createAnsweredAudit(admin);
  const signatureKey = await admin.upload(await makeCorruptJpeg());
  await expectRefusal(
    admin.raw('POST', `/audits/${id}/sign`, { signatureKey, rut: SIGNER_RUT, content }),
    400,
    'invalid',
  );
});

test('an audit gets its PDF although one photo has corrupt scan data', async () => {
  const { admin } = server;
  const photo = await makeCorruptJpeg();
  const photoKey = await admin.upload(photo);
  const draft = await answerAudit(admin, await createAnsweredAudit(admin), [
    { itemId: 'item-1', photoKeys: [photoKey] },
  ]);
  const { pdfKey } = await waitForSeal(admin, await signAudit(admin, draft));
  await expect(sharp(photo).toBuffer()).rejects.toThrow();
  expect(String(await admin.download(pdfKey))).toMatch(/^%PDF/);
});

test('an uploaded page is never served as a page', async () => {
  const key = await server.admin.upload(Buffer.from('<h1>Hola</h1>'), { name: 'pagina.html', type: 'text/html' });
  const { headers } = await server.admin.raw('GET', `/files/${key}`);
  expect(headers.get('content-type')).toBe('application/octet-stream');
  expect(headers.get('content-security-policy')).toContain('sandbox');
});

test('a key takes the same bytes again, and no others', async () => {
  const key = randomUUID();
  const repeats = [1, 2, 3].map(() => server.admin.upload(Buffer.from('primero'), { key }));
  expect(await Promise.all(repeats)).toEqual([key, key, key]);
  await expectRefusal(send(Buffer.from('segundo'), { key }), 409, 'duplicate');
  expect(String(await server.admin.download(key))).toBe('primero');
});

test('a file of exactly 25 MB and an image of exactly 50 megapixels are taken', async () => {
  expect((await server.admin.download(await server.admin.upload(Buffer.alloc(25 * MB, 'a')))).length).toBe(25 * MB);
  expect((await send(await grey(10_000, 5000).jpeg().toBuffer())).status).toBe(201);
});

describe('a clear refusal that loses nothing', () => {
  const onDisk = async () => (await readdir(server.filesDir, { recursive: true })).sort();

  test.each([
    ['a 26 MB file', async () => Buffer.alloc(26 * MB), 413, 'too_large', 'máximo de 25 MB'],
    ['one byte over 25 MB', async () => Buffer.alloc(25 * MB + 1), 413, 'too_large', 'máximo de 25 MB'],
    ['an empty file', async () => Buffer.alloc(0), 400, 'invalid', 'vacío'],
    ['text that claims to be a photo', async () => Buffer.from('texto'), 415, 'not_an_image', 'JPG, PNG o WebP'],
    ['a photo cut short', async () => (await smallJpeg(1)).subarray(0, 5000), 415, 'not_an_image', 'no es una imagen'],
    ['over 50 megapixels', () => grey(10_000, 5001).jpeg().toBuffer(), 400, 'invalid', '50 megapíxeles'],
  ])('meets %s', async (_what, make, status, code, says) => {
    const [before, key] = [await onDisk(), randomUUID()];
    await expectRefusal(send(await make(), { key, type: 'image/jpeg' }), status, code, says);
    expect(await onDisk()).toEqual(before);
    expect(await server.admin.upload(Buffer.from('otro'), { key })).toBe(key);
  });

  test('meets a request with no file', () => {
    return expectRefusal(server.admin.raw('POST', '/files', {}), 400, 'invalid', 'Adjunte un archivo');
  });

  test('meets an eleventh photo, from this device or another, and a document sent as a photo', async () => {
    const { admin } = server;
    const [eleventh, ...ten] = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto()));
    const audit = await answerAudit(admin, await createAudit(admin), [{ itemId: 'item-1', photoKeys: ten }]);
    const attach = (edit: object) =>
      admin.raw('PATCH', `/audits/${audit.id}/answers`, { answers: [{ itemId: 'item-1', ...edit }] });
    await expectRefusal(attach({ photoKeys: [...ten, eleventh] }), 400, 'invalid', 'hasta 10 fotos');
    await expectRefusal(attach({ photoKeys: [eleventh], knownPhotoKeys: [] }), 400, 'invalid', 'hasta 10 fotos');
    await expectRefusal(attach({ photoKeys: [await admin.upload(Buffer.from('texto'))] }), 415, 'not_an_image');
    expect(await admin.get(`/audits/${audit.id}`)).toEqual(audit);
  });

  test.each([
    ['an empty signature', ''],
    ['a dot for a signature', '<circle cx="300" cy="100" r="5"/>'],
    ['two dots far apart', '<circle cx="20" cy="20" r="4"/><circle cx="580" cy="180" r="4"/>'],
  ])('meets %s', async (_what, shapes) => {
    const { admin } = server;
    const audit = await createAnsweredAudit(admin);
    const drawing = sharp(Buffer.from(`<svg width="600" height="200">${shapes}</svg>`));
    const signatureKey = await admin.upload(await drawing.png().toBuffer());
    const reply = admin.raw('POST', `/audits/${audit.id}/sign`, {
      signatureKey,
      rut: SIGNER_RUT,
      content: audit.content,
    });
    await expectRefusal(reply, 400, 'invalid', 'Dibuje su firma completa');
    expect(await admin.get(`/audits/${audit.id}`)).toEqual(audit);
  });
});

describe('who may read a file', () => {
  let specialist: Account, hr: Account, member: Account;

  beforeAll(async () => {
    specialist = await createUser(server, server.admin, 'specialist');
    hr = await createUser(server, server.admin, 'hr');
    member = await createUser(server, server.admin, 'member');
  });

  async function readers(key: string) {
    const people = [server.admin, specialist, hr, member];
    const replies = await Promise.all(people.map((person) => person.raw('GET', `/files/${key}`)));
    return people.filter((_person, index) => replies[index]?.status !== 404).map(({ user }) => user.role);
  }

  test('only its uploader, who alone may attach it, while no record holds it', async () => {
    const key = await uploadPhoto(specialist);
    expect(await readers(key)).toEqual(['specialist']);
    const attaching = createAudit(server.admin, { answers: [{ itemId: 'item-1', photoKeys: [key] }] });
    await expect(attaching).rejects.toThrow('404');
  });

  test('whoever may read its audit, and the owner of its finding', async () => {
    const key = await uploadPhoto(specialist);
    const audit = await createAudit(specialist, { answers: [{ itemId: 'item-1', photoKeys: [key] }] });
    expect(await readers(key)).toEqual(['admin', 'specialist', 'hr']);
    await answerAudit(specialist, audit, [failing(audit, 'item-1', { ownerId: member.user.id })]);
    expect(await readers(key)).toContain('member');
    await answerAudit(specialist, audit, [failing(audit, 'item-1')]);
    expect(await readers(key)).not.toContain('member');
  });
});
