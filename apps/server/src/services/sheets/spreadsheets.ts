import type { ImportInput, ImportPreview } from '@treile/domain';
import { Piscina } from 'piscina';
import { problems } from '../problem';
import type { SheetSpec } from './sheet';

export interface ReadRequest extends Pick<ImportInput, 'kind' | 'mapping'> {
  path: string;
  mime: string;
}

/** Reads and writes spreadsheets off the request thread. */
export interface Spreadsheets {
  read: (request: ReadRequest) => Promise<ImportPreview>;
  write: (sheets: SheetSpec[]) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

/** Its threads start with the first spreadsheet, and end after ten idle minutes. */
export function spreadsheetsIn(workerUrl: URL): Spreadsheets {
  const pool = new Piscina({
    filename: workerUrl.href,
    name: 'read',
    minThreads: 0,
    maxThreads: 2,
    niceIncrement: 5,
    idleTimeout: 600_000,
    resourceLimits: { maxOldGenerationSizeMb: 1500 },
  });
  const tooHeavy = (error: NodeJS.ErrnoException): never => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? problems.invalid('El archivo tiene demasiadas celdas. Deje solo la hoja que va a importar.')
      : error;
  };
  return {
    async read(request) {
      const result: ImportPreview | { refusal: string } = await pool.run(request).catch(tooHeavy);
      if ('refusal' in result) throw problems.invalid(result.refusal, 'fileKey');
      return result;
    },
    write: (sheets) => pool.run(sheets, { name: 'write' }),
    close: () => pool.close(),
  };
}
