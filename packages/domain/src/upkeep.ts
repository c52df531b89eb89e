import { chileDay, formatDay, formatInstant, type Instant } from './dates';

export interface Health {
  status: 'ok' | 'degraded';
  backup: { state: 'ok' | 'pending' | 'stale' | 'failed'; lastAt: Instant | null };
  seal: { state: 'ok' | 'expiring' | 'expired'; expiresAt: Instant };
}

/** What an administrator should pass on to whoever runs the server. */
export function healthWarnings({ backup, seal }: Health): string[] {
  const last = backup.lastAt
    ? `El último completo es del ${formatInstant(backup.lastAt)}.`
    : 'No hay ninguno completo.';
  return [
    backup.state === 'failed' && `El último respaldo falló. ${last}`,
    backup.state === 'stale' && `Los respaldos están atrasados. ${last}`,
    seal.state !== 'ok' &&
      `El certificado que sella los PDF ${seal.state === 'expired' ? 'venció' : 'vence'} el ${formatDay(chileDay(seal.expiresAt))}.`,
  ].filter((warning) => warning !== false);
}

export interface IntegrityResult {
  entries: number;
  files: number;
  proofs: number;
  /** Each names what does not hold. */
  faults: string[];
}

export interface IntegrityCheck {
  id: string;
  createdAt: Instant;
  /** Null while it runs. */
  result: IntegrityResult | null;
}
