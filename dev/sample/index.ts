import { isIPv6 } from 'node:net';
import type { Settings } from '../../apps/server/src/settings';
import { PASSWORD } from '../../test/support/client';
import { queryOnce } from '../../test/support/database';
import { loadAudits } from './audits';
import { ADMIN_EMAIL, HR_EMAIL, loadCompany, MEMBER_EMAIL, SPECIALIST_EMAIL, type Sample } from './company';
import { loadWorkforce } from './workforce';

/** One a module, in order. */
const loaders: ((sample: Sample) => Promise<void>)[] = [loadAudits, loadWorkforce];

/** Only into a database with no users, so that the known logins never appear beside someone's real data. */
export async function loadSampleOnce({ DATABASE_URL, HOST, PORT }: Settings): Promise<void> {
  if ((await queryOnce(DATABASE_URL, 'SELECT FROM users LIMIT 1')).length > 0) return;
  console.log('Loading the sample company…');
  const host = { '0.0.0.0': '127.0.0.1', '::': '::1' }[HOST] ?? HOST;
  const sample = await loadCompany(`http://${isIPv6(host) ? `[${host}]` : host}:${PORT}`, DATABASE_URL);
  for (const load of loaders) await load(sample);
}

export async function sampleLogins({ DATABASE_URL }: Settings): Promise<[string, string][]> {
  if ((await queryOnce(DATABASE_URL, 'SELECT FROM users WHERE email = $1', [ADMIN_EMAIL])).length === 0) return [];
  return [
    ['Administrator', ADMIN_EMAIL],
    ['Specialist', SPECIALIST_EMAIL],
    ['HR', HR_EMAIL],
    ['Committee', MEMBER_EMAIL],
    ['Password', PASSWORD],
  ];
}
