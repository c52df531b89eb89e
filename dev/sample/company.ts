import {
  addDays,
  chileDay,
  type Company,
  type Day,
  type Instant,
  type Role,
  type SignableKind,
  type SignableRecord,
  type Site,
  type Worker,
} from '@treile/domain';
import { Account, register } from '../../test/support/client';
import { queryOnce } from '../../test/support/database';
import { createUser, type CompanyWithSite } from '../../test/support/records';
import { signOnDevice } from '../../test/support/signing';
import { createWorker } from '../../test/support/workforce';
import { drawLogo } from './pictures';

export type Team = Record<Role, Account>;

export interface Profile {
  details: { name: string; rut: string; industry: string; workerCount: number };
  sites: [name: string, region: string][];
  /** Its main site has more than 25 people. */
  large: boolean;
}

/** What every module's sample builds on. */
export interface Sample extends Team {
  company: CompanyWithSite;
  plant: Site;
  warehouse: Site;
  roster: Worker[];
  large: boolean;
}

export const logins = {
  Administrator: 'admin@ejemplo.test',
  Specialist: 'prevencion@ejemplo.test',
  HR: 'personas@ejemplo.test',
  Committee: 'comite@ejemplo.test',
};

export const profiles: Profile[] = [
  {
    details: { name: 'Maestranza Ejemplo SpA', rut: '77.777.777-7', industry: 'Metalmecánica', workerCount: 32 },
    sites: [
      ['Planta Quilicura', 'Metropolitana'],
      ['Bodega Talcahuano', 'Biobío'],
    ],
    large: true,
  },
  {
    details: {
      name: 'Carrocerías Muestra Ltda.',
      rut: '76.666.666-3',
      industry: 'Fabricación de carrocerías',
      workerCount: 14,
    },
    sites: [
      ['Taller Chillán', 'Ñuble'],
      ['Patio San Carlos', 'Ñuble'],
    ],
    large: false,
  },
];

const GIVEN_NAMES = ['Camila', 'Héctor', 'Iván', 'Ximena', 'Matías', 'Rubén', 'Javiera', 'Óscar', 'Nelson'];
const SURNAMES = ['Ejemplo', 'Muestra', 'Modelo', 'Prueba', 'Ensayo'];
const POSITIONS = ['Soldador', 'Operador de máquinas', 'Mecánico'];

/** Mid-morning in Chile on an earlier day, plus `minutes`. */
export function daysAgo(days: number, minutes = 0): Instant {
  return new Date(Date.parse(`${addDays(chileDay(), -days)}T13:20:00Z`) + minutes * 60_000).toISOString();
}

export const dayAgo = (days: number): Day => addDays(chileDay(), -days);

export async function loadTeam(url: string, databaseUrl: string): Promise<Team> {
  const admin = await register(url, {
    organizationName: 'Prevención Ejemplo',
    name: 'Andrea Ejemplo',
    email: logins.Administrator,
  });
  const addUser = (role: Role, name: string, email: string): Promise<Account> =>
    createUser({ database: { query: (text, values) => queryOnce(databaseUrl, text, values) } }, admin, role, {
      name,
      email,
    });
  return {
    admin,
    specialist: await addUser('specialist', 'Pablo Muestra', logins.Specialist),
    hr: await addUser('hr', 'Rosa Modelo', logins.HR),
    member: await addUser('member', 'Mario Prueba', logins.Committee),
  };
}

export async function loadCompany(team: Team, { details, sites, large }: Profile): Promise<Sample> {
  const founder = team.admin.at(daysAgo(400));
  const created = await founder.post<Company>('/companies', {
    ...details,
    logoKey: large ? await founder.upload(await drawLogo(), { name: 'logo.png' }) : null,
  });
  const [plant, warehouse] = (await Promise.all(
    sites.map(([name, region]) => founder.post('/sites', { companyId: created.id, name, region })),
  )) as [Site, Site];
  const company = { ...created, sites: [warehouse, plant], site: plant };
  const hire = (_: unknown, index: number): Promise<Worker> => {
    const inWarehouse = index >= details.workerCount - 4;
    return createWorker(founder, company, {
      name: `${GIVEN_NAMES[index % 9]} ${SURNAMES[index % 5]} ${SURNAMES[(index + (large ? 1 : 3)) % 5]}`,
      sex: index % 3 === 0 ? 'female' : 'male',
      position: inWarehouse ? 'Bodeguero' : POSITIONS[Math.floor(index / 2) % 3],
      siteId: (inWarehouse ? warehouse : plant).id,
      hiredOn: dayAgo(420 + index * 53),
    });
  };
  return {
    ...team,
    company,
    plant,
    warehouse,
    large,
    roster: await Promise.all(Array.from({ length: details.workerCount }, hire)),
  };
}

/** The first `count` signers sign on the specialist's device. */
export async function collect(
  { specialist, company }: Sample,
  kind: SignableKind,
  record: SignableRecord,
  days: number,
  count = record.signers.length,
): Promise<void> {
  for (let index = 0; index < count; index += 1)
    await signOnDevice(specialist.at(daysAgo(days, 60 + index)), company, kind, record, index);
}
