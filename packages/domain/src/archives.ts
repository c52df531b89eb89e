import type { Instant } from './dates';
import { field } from './fields';
import { periodQuerySchema } from './indicators/dashboard';
import type { Period } from './indicators/periods';
import { counted } from './text';
import type { TimelineWording } from './timeline/entry';

/** A zip that the server builds: an inspection folder, or all of an organization's data. */
export interface Archive extends Period {
  id: string;
  companyId: string | null;
  workerId: string | null;
  name: string;
  total: number;
  done: number;
  /** In bytes, once it is ready. */
  size: number | null;
  failing: boolean;
  createdAt: Instant;
  expiresAt: Instant;
}

export const ARCHIVE_DAYS = 7;

export const inspectionFolderSchema = periodQuerySchema.shape({ workerId: field.id().nullable().default(null) });

export function archiveWording(noun: string): TimelineWording {
  return {
    noun,
    fields: {},
    actions: {
      built: ({ files }) => ({ sentence: `reunió ${counted(Number(files), 'archivo')}` }),
      linked: () => ({ sentence: 'pidió un enlace de descarga' }),
      downloaded: ({ ip }) => ({ sentence: `descargó ${noun} desde ${String(ip)}` }),
    },
  };
}
