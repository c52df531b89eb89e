import { daysFromNow, healthWarnings, NOTICE_DAYS, type Health } from '@treile/domain';
import { now } from '../../database/table';
import { open } from '../../http/endpoint';
import { backupHealth, backUpWhenDue } from '../../services/backups/schedule';
import type { Services } from '../../services/context';
import type { Routine } from '../../services/jobs';
import { Problem } from '../../services/problem';
import type { ApiModule } from '../module';

async function healthOf(services: Services): Promise<Health> {
  const backup = await backupHealth(services).catch(() => {
    throw new Problem(503, 'database_down', 'La base de datos no responde.');
  });
  const expiresAt = services.pdf.sealExpiresAt;
  const state = expiresAt < now() ? 'expired' : expiresAt < daysFromNow(NOTICE_DAYS) ? 'expiring' : 'ok';
  const found: Health = { status: 'ok', backup, seal: { state, expiresAt } };
  return healthWarnings(found).length > 0 ? { ...found, status: 'degraded' } : found;
}

const warnOperator: Routine = {
  name: 'warn_operator',
  match: '5 * * * *',
  async run(services) {
    const found = await healthOf(services);
    if (found.status !== 'ok') services.logger.warn(found, 'The backups or the seal need attention');
  },
};

export const health: ApiModule = {
  routes: [open({ method: 'get', path: '/health', run: healthOf })],
  routines: [backUpWhenDue, warnOperator],
};
