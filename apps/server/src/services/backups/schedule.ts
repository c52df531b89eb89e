import { daysFromNow, type Health } from '@treile/domain';
import { now } from '../../database/table';
import type { Services } from '../context';
import type { Routine } from '../jobs';
import { sql } from '../sql';
import { makeBackup } from './makeBackup';

const EVERY_HOURS = 6;

/** A new installation is pending, not stale, for its first day. */
export async function backupHealth(services: Services): Promise<Health['backup']> {
  const [found] = await sql<{ lastAt: Date | null; failed: boolean | null; since: Date | null }>(
    { services },
    `SELECT (SELECT max(ended_at) FROM backup_runs WHERE succeeded) AS "lastAt",
       (SELECT NOT succeeded FROM backup_runs ORDER BY ended_at DESC LIMIT 1) AS failed, (SELECT min(created_at) FROM organizations) AS since`,
  );
  const lastAt = found?.lastAt?.toISOString() ?? null;
  const stale = (lastAt ?? found?.since?.toISOString() ?? now()) < daysFromNow(-1);
  return { lastAt, state: found?.failed ? 'failed' : stale ? 'stale' : lastAt ? 'ok' : 'pending' };
}

/** Looks often, so that a backup which failed, or fell due while the server was down, is soon made. */
export const backUpWhenDue: Routine = {
  name: 'back_up',
  match: '*/10 * * * *',
  async run(services) {
    const { lastAt } = await backupHealth(services);
    if (lastAt && lastAt > daysFromNow(-EVERY_HOURS / 24)) return;
    await makeBackup(services).catch((error: Error) => services.logger.error(`The backup failed: ${error.message}`));
  },
};
