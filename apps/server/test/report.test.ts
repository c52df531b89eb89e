import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pdfImageCount, pdfPages, pdfText, verifySeal } from '../../../test/support/pdf';
import { makePhoto, makeSignature } from '../../../test/support/photos';
import {
  answerAudit,
  createAnsweredAudit,
  createCompany,
  failing,
  signatureFor,
  signAudit,
  waitForSeal,
  type ReadAudit,
} from '../../../test/support/records';
import { sha256 } from '../src/services/hash';
import { describeDevice } from '../src/services/signing/describeDevice';
import { useServer } from './useServer';

const server = useServer();
const RIGHT_MARGIN = 565;
const CHROME =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0.0.0 Mobile Safari/537.36';

async function sealedPdf(audit: ReadAudit) {
  await signAudit(server.admin, audit);
  return server.admin.download((await waitForSeal(server.admin, audit)).pdfKey);
}

async function pdfWithNotes(...notes: string[]) {
  const audit = await createAnsweredAudit(server.admin, { results: notes.map(() => 'fails') });
  return sealedPdf(
    await answerAudit(
      server.admin,
      audit,
      audit.items.map(({ id }, index) => ({ itemId: id, note: notes[index] })),
    ),
  );
}

/** What is printed between header and footer and inside the margin, without white space. */
async function visibleBody(pdf: Buffer) {
  const pieces = (await pdfPages(pdf)).flat().filter(({ y, right }) => y > 58 && y < 704 && right <= RIGHT_MARGIN);
  return pieces.map(({ text }) => text.replace(/\s/g, '')).join('');
}

describe('the audit report', () => {
  it('gives the result and findings, then the detail with its photos, then the evidence', async () => {
    const { admin } = server;
    const company = await createCompany(admin);
    const draft = await createAnsweredAudit(admin, { company, subject: 'Bodega 2' });
    const photos = await Promise.all([makePhoto(1), makePhoto(2, { width: 300, height: 400 })]);
    const photoKeys = await Promise.all(photos.map((photo) => admin.upload(photo)));
    const finding = failing(draft, 'item-2', { severity: 'high', dueDate: '2031-03-14' });
    const audit = await answerAudit(admin, draft, [{ ...finding, note: 'Sin señalética; ruido ≥ 85 dB ✓', photoKeys }]);
    const device = { 'user-agent': CHROME, 'x-device-time': '2025-01-07T17:05:00Z' };
    await admin.post(`/audits/${audit.id}/sign`, await signatureFor(admin, audit), device);
    const { pdfKey, proof } = await waitForSeal(admin, audit);
    const pdf = await admin.download(pdfKey);

    let rest = await pdfText(pdf);
    for (const phrase of [`${company.name} RUT ${company.rut}`, 'Folio AUD-0001 · Versión 1', 'Página 2 de 2'])
      expect(rest).toContain(phrase);
    for (const phrase of [
      ...['Planta Temuco', 'Bodega 2', 'Cumplimiento 50 %', 'Hallazgos (1)', 'Alta Ana Muñoz 14 mar 2031'],
      ...['Detalle', 'Observación: Sin señalética; ruido ≥ 85 dB ✓', 'Foto 2 · Ítem 2', 'El extintor 3'],
      ...photos.map((photo, index) => `Foto ${index + 1} ${sha256(photo)}`),
      ...['Firma electrónica simple', 'Ana Muñoz RUT 11.111.111-1 Responsable de la auditoría'],
      ...['Hora del dispositivo: 7 ene 2025, 14:05', 'Hora del servidor', '127.0.0.1', 'Chrome 131 en Android'],
      `SHA-256 de la firma: ${sha256(await makeSignature())}`,
      `${server.url}/verify/${proof.code}`,
      proof.contentHash,
    ]) {
      expect(rest).toContain(phrase);
      rest = rest.slice(rest.indexOf(phrase));
    }
    expect(await pdfImageCount(pdf)).toBe(3);
  });

  it('prints the logo and the longest company name whole on every page', async () => {
    const name = 'Constructora Ñuble '.repeat(11).slice(0, 200).trim();
    const logoKey = await server.admin.upload(await makePhoto('logo', { width: 600, height: 120 }));
    const company = await createCompany(server.admin, { name, logoKey });
    const pdf = await sealedPdf(await createAnsweredAudit(server.admin, { company }));
    const pageCount = (await pdfPages(pdf)).length;
    expect((await pdfText(pdf)).split(`${name} RUT ${company.rut}`)).toHaveLength(pageCount + 1);
    expect(await pdfImageCount(pdf)).toBe(pageCount + 1);
  });

  it('fits a one-item audit and its evidence on one page', async () => {
    const pdf = await sealedPdf(await createAnsweredAudit(server.admin, { results: ['complies'] }));
    expect(await pdfPages(pdf)).toHaveLength(1);
  });

  it('gives no percentage when nothing applies', async () => {
    const text = await pdfText(await sealedPdf(await createAnsweredAudit(server.admin, { results: ['na', 'na'] })));
    expect(text).toContain('No se levantaron hallazgos');
    expect(text).not.toContain('%');
  });
});

describe('text in a report', () => {
  it('prints a 2,000-word note and very long words whole, inside the margins', async () => {
    const notes = [
      Array.from({ length: 2000 }, (_, index) => `año${index}`).join(' '),
      'Wñ0'.repeat(100),
      'W'.repeat(64),
    ];
    const body = await visibleBody(await pdfWithNotes(...notes));
    for (const note of notes)
      expect(body.replace(/(Nocumple)?DetalleÍtemRequisitoResultado/g, '')).toContain(
        `Observación:${note.replaceAll(' ', '')}`,
      );
  });

  it('borrows what Inter lacks, and marks once each character that no font has', async () => {
    const text = await pdfText(
      await pdfWithNotes('Zona ☢ y ☣️, casco 👷🏽‍♀️, rótulo 安全,\r\n\nnin\u0303o\tcon 2x3 -> fin'),
    );
    expect(text).toContain('Observación: Zona ☢ y ☣, casco �, rótulo ��, niño con 2x3 -> fin');
  });

  it('seals whatever characters a note holds, and loses nothing around them', async () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 80 }),
      fc.string({ unit: 'grapheme', size: 'medium' }),
      fc.string({ unit: 'binary-ascii', size: 'medium' }),
    );
    const notes = fc
      .sample(texts, { seed: 44, numRuns: 40 })
      .map((text, index) => `antes${index} ${text} después${index}.`);
    const pdf = await pdfWithNotes(...notes);
    const body = await visibleBody(pdf);
    notes.forEach((_, index) => expect(body).toContain(`después${index}.`));
    expect(verifySeal(pdf)).toBe(true);
  });
});

it.each([
  ['okhttp/4.12.0', 'Aplicación Treile en Android'],
  ['Treile/1 CFNetwork/1568.100.1 Darwin/24.0.0', 'Aplicación Treile en iOS'],
  ['', 'No identificado'],
  ['node', 'No identificado'],
])('names the device behind "%s"', (userAgent, words) => {
  expect(describeDevice(userAgent)).toBe(words);
});
