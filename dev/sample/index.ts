import { isIPv6 } from 'node:net';
import type { Settings } from '../../apps/server/src/settings';
import { PASSWORD } from '../../test/support/client';
import { queryOnce } from '../../test/support/database';
import { loadAccidents } from './accidents';
import { loadAudits } from './audits';
import { loadCommittee } from './committee';
import { loadCompany, loadTeam, logins, profiles, type Profile, type Sample, type Team } from './company';
import { loadDocuments } from './documents';
import { loadInspection } from './inspection';
import { loadMatrix } from './matrix';
import { loadWorkforce } from './workforce';

/** One a module, in order. */
const loaders: ((sample: Sample) => Promise<void>)[] = [
  loadDocuments,
  loadMatrix,
  loadAudits,
  loadWorkforce,
  loadCommittee,
  loadAccidents,
  loadInspection,
];

export async function loadSampleCompany(team: Team, profile: Profile): Promise<Sample> {
  const sample = await loadCompany(team, profile);
  for (const load of loaders) await load(sample);
  return sample;
}

/** Only into a database with no users, so that the known logins never appear beside someone's real data. */
export async function loadSampleOnce({ DATABASE_URL, HOST, PORT }: Settings): Promise<void> {
  if ((await queryOnce(DATABASE_URL, 'SELECT FROM users LIMIT 1')).length > 0) return;
  console.log('Loading a sample year for two companies. It takes about a minute, once.');
  const host = { '0.0.0.0': '127.0.0.1', '::': '::1' }[HOST] ?? HOST;
  const team = await loadTeam(`http://${isIPv6(host) ? `[${host}]` : host}:${PORT}`, DATABASE_URL);
  await Promise.all(profiles.map((profile) => loadSampleCompany(team, profile)));
}

export async function sampleLogins({ DATABASE_URL }: Settings): Promise<[string, string][]> {
  if ((await queryOnce(DATABASE_URL, 'SELECT FROM users WHERE email = $1', [logins.Administrator])).length === 0)
    return [];
  return Object.entries({ ...logins, Password: PASSWORD });
}
