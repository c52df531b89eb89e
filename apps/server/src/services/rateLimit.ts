import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from './context';
import { sha256 } from './hash';
import type { Routine } from './jobs';
import { problems } from './problem';

export interface Allowance {
  name: string;
  attempts: number;
  minutes: number;
}

function limiter(services: Services, { name, attempts, minutes }: Allowance): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: services.db,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: attempts,
    duration: minutes * 60,
  });
}

/** Loose enough for a whole crew behind one site's Wi-Fi. */
export const perAddress: Allowance = { name: 'address', attempts: 1500, minutes: 10 };

/** For requests that send mail or SMS to people outside the organization. */
export const outgoingMessages: Allowance = { name: 'messages', attempts: 300, minutes: 60 };

/** Counts one attempt for `subject`. It takes its own connection, so call it outside a transaction. */
export async function spendAttempt(services: Services, allowance: Allowance, subject: string): Promise<void> {
  try {
    await limiter(services, allowance).consume(sha256(subject));
  } catch (error) {
    throw error instanceof RateLimiterRes ? problems.tooManyAttempts() : error;
  }
}

export async function forgetAttempts(services: Services, allowance: Allowance, subject: string): Promise<void> {
  await limiter(services, allowance).delete(sha256(subject));
}

export const clearRateLimits: Routine = {
  name: 'clear_rate_limits',
  match: '40 * * * *',
  run: async ({ db }) => void (await db.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] })),
};
