import { verify, X509Certificate } from 'node:crypto';
import { P12Signer, PDF } from '@libpdf/core';
import pdfmake from 'pdfmake';
import { move, workerData } from 'piscina';
import { fonts } from './fonts';
import { framed } from './frame';
import type { PdfRequest, Seal } from './request';
import { tableLayouts } from './table';

pdfmake.setFonts(fonts);
pdfmake.setTableLayouts(tableLayouts);
pdfmake.setUrlAccessPolicy(() => false);

let opened: Promise<P12Signer> | undefined;

function openSeal(): Promise<P12Signer> {
  const { p12, password } = workerData as Seal;
  return (opened ??= P12Signer.create(p12, password));
}

/** Returns when the certificate expires. */
export async function checkSeal(): Promise<string> {
  const signer = await openSeal();
  const { publicKey, raw, validTo } = new X509Certificate(signer.certificate);
  if (!verify('sha256', raw, publicKey, await signer.sign(raw, 'SHA-256'))) {
    throw new Error('The first certificate in the PKCS#12 file does not belong to its private key');
  }
  return new Date(validTo).toISOString();
}

export default async function renderAndSeal(request: PdfRequest): Promise<unknown> {
  // Only this document's own images may be opened. A worker renders one document at a time.
  const paths = new Set(Object.values(request.images).map(({ path }) => path));
  pdfmake.setLocalAccessPolicy((path) => paths.has(path));
  const pdf = await PDF.load(await pdfmake.createPdf(framed(request)).getBuffer());
  const { bytes } = await pdf.sign({ signer: await openSeal(), level: 'B-B', reason: 'Sello de integridad de Treile' });
  return move(bytes);
}
