import { addDays, chileDay, type Company, type Instant, type Role, type Site } from '@treile/domain';
import { register, type Account } from '../../test/support/client';
import { queryOnce } from '../../test/support/database';
import { createUser } from '../../test/support/records';
import { drawLogo } from './pictures';

/** What every module's sample builds on. */
export interface Sample {
  admin: Account;
  specialist: Account;
  hr: Account;
  member: Account;
  company: Company;
  plant: Site;
  warehouse: Site;
}

export const ADMIN_EMAIL = 'admin@ejemplo.test';
export const SPECIALIST_EMAIL = 'prevencion@ejemplo.test';
export const HR_EMAIL = 'personas@ejemplo.test';
export const MEMBER_EMAIL = 'comite@ejemplo.test';

/** Mid-morning in Chile on an earlier day, plus `minutes`. */
export function daysAgo(days: number, minutes = 0): Instant {
  return new Date(Date.parse(`${addDays(chileDay(), -days)}T13:20:00Z`) + minutes * 60_000).toISOString();
}

export async function loadCompany(url: string, databaseUrl: string): Promise<Sample> {
  const admin = await register(url, {
    organizationName: 'Prevención Ejemplo',
    name: 'Andrea Ejemplo',
    email: ADMIN_EMAIL,
  });
  const addUser = (role: Role, name: string, email: string): Promise<Account> =>
    createUser({ database: { query: (text, values) => queryOnce(databaseUrl, text, values) } }, admin, role, {
      name,
      email,
    });
  const specialist = await addUser('specialist', 'Pablo Muestra', SPECIALIST_EMAIL);
  const hr = await addUser('hr', 'Rosa Modelo', HR_EMAIL);
  const member = await addUser('member', 'Mario Prueba', MEMBER_EMAIL);
  const founder = admin.at(daysAgo(180));
  const company = await founder.post<Company>('/companies', {
    name: 'Maestranza Ejemplo SpA',
    rut: '77.777.777-7',
    industry: 'Metalmecánica',
    workerCount: 64,
    logoKey: await founder.upload(await drawLogo(), { name: 'logo.png' }),
  });
  const addSite = (name: string, region: string): Promise<Site> =>
    founder.post('/sites', { companyId: company.id, name, region });
  const plant = await addSite('Planta Quilicura', 'Metropolitana');
  const warehouse = await addSite('Bodega Talcahuano', 'Biobío');
  return { admin, specialist, hr, member, company: { ...company, sites: [warehouse, plant] }, plant, warehouse };
}
