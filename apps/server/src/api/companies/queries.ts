import { can, type Company, type ListQuery, type Page, type Site } from '@treile/domain';
import { literal, Op, type WhereOptions } from 'sequelize';
import { Companies, Sites, type CompanyRow, type SiteRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { listPage } from '../../services/listPage';
import { assertOwned, findAllOwned, findOwned, groupBy, pick } from '../../services/records';

/** Narrows `column` to the companies that the caller may see: for a member, those where they have a part. */
export function inVisibleCompany({ user, services }: Call, column: 'id' | 'companyId'): WhereOptions {
  if (can(user.role, 'companies.readAll')) return {};
  const userId = services.db.escape(user.id);
  return {
    [column]: {
      [Op.in]: literal(`(SELECT company_id FROM findings WHERE owner_id = ${userId} AND withdrawn_at IS NULL
        UNION SELECT company_id FROM committees JOIN committee_members ON committee_id = committees.id WHERE user_id = ${userId})`),
    },
  };
}

export function presentSite(site: SiteRow): Site {
  return pick(site, ['id', 'companyId', 'name', 'region', 'archivedAt']);
}

async function presentCompanies(call: Call, rows: CompanyRow[]): Promise<Company[]> {
  const sites = await findAllOwned(call, Sites, {
    where: { companyId: rows.map(({ id }) => id) },
    order: literal('fold(name)'),
  });
  const sitesOf = groupBy(sites.map(presentSite), (site) => site.companyId);
  return rows.map((row) => ({
    ...pick(row, ['id', 'orgId', 'rut', 'name', 'industry', 'workerCount', 'logoKey']),
    sites: sitesOf.get(row.id) ?? [],
  }));
}

export function findCompany(call: Call, id: string): Promise<CompanyRow> {
  return findOwned(call, Companies, id, { where: inVisibleCompany(call, 'id') });
}

/** Checks a company, and a site of it, that came inside a body. */
export async function assertPlace(
  call: Call,
  { companyId, siteId }: { companyId: string; siteId?: string | null },
): Promise<void> {
  await assertOwned(call, Companies, [companyId]);
  await assertOwned(call, Sites, [siteId], { companyId });
}

export async function readCompany(call: Call, { id }: { id: string }): Promise<Company | undefined> {
  return (await presentCompanies(call, [await findCompany(call, id)]))[0];
}

export async function allCompanies(call: Call): Promise<Company[]> {
  return presentCompanies(call, await findAllOwned(call, Companies, { where: inVisibleCompany(call, 'id') }));
}

export function listCompanies(call: Call, { input }: Arguments<ListQuery>): Promise<Page<Company>> {
  return listPage(call, Companies, input, {
    where: [inVisibleCompany(call, 'id')],
    search: "name || ' ' || rut || ' ' || replace(rut, '.', '')",
    sorts: { name: 'fold(name)' },
    defaultSort: 'name',
    present: (rows) => presentCompanies(call, rows),
  });
}
