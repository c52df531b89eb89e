import { startPdfRenderer } from '../apps/server/src/services/pdf/renderer';
import type { PdfRenderer } from '../apps/server/src/services/pdf/request';
import { makeTestSeal } from './seal';

/** The real renderer, run from its TypeScript source with no build. */
export function startSourcePdfRenderer(seal = makeTestSeal()): Promise<PdfRenderer> {
  return startPdfRenderer(new URL('pdfWorker.mjs', import.meta.url), seal);
}
