import { Piscina } from 'piscina';
import type { PdfRenderer, Seal } from './request';

/** Rejects when the certificate cannot seal, so that a bad setting stops the server and not its first report. */
export async function startPdfRenderer(workerUrl: URL, seal: Seal): Promise<PdfRenderer> {
  // The second thread starts only when needed: it keeps a huge report from holding up the others.
  const pool = new Piscina({
    filename: workerUrl.href,
    workerData: seal,
    minThreads: 1,
    maxThreads: 2,
    niceIncrement: 5,
    idleTimeout: 60_000,
    // With its default limits, V8 lets garbage grow to several times what a report needs.
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1000 },
  });
  try {
    const sealExpiresAt = await pool.run(null, { name: 'checkSeal' });
    return { sealExpiresAt, render: (request) => pool.run(request), close: () => pool.close() };
  } catch (error) {
    await pool.destroy();
    throw error;
  }
}
