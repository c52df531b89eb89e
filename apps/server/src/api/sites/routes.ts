import {
  archiveSchema,
  listQuerySchema,
  siteCreateSchema,
  siteEditSchema,
  type ListQuery,
  type Page,
  type Site,
  type SiteInput,
} from '@treile/domain';
import { Sites, type SiteRow } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import type { Call, WriteCall } from '../../services/context';
import { listPage } from '../../services/listPage';
import { archiving, createRecord, findOwned, lockOwned, onDuplicate, updateRecord } from '../../services/records';
import { findCompany, inVisibleCompany, presentSite } from '../companies/queries';
import { assertNotScheduled } from '../inspection-schedules/assertNotScheduled';
import type { ApiModule } from '../module';

const repeatedName = onDuplicate('name', 'La empresa ya tiene un centro de trabajo con este nombre.');

function findSite(call: Call, id: string): Promise<SiteRow> {
  return findOwned(call, Sites, id, { where: inVisibleCompany(call, 'companyId') });
}

async function readSite(call: Call, { id }: { id: string }): Promise<Site> {
  return presentSite(await findSite(call, id));
}

function listSites(call: Call, { input }: Arguments<ListQuery>): Promise<Page<Site>> {
  return listPage(call, Sites, input, {
    where: [inVisibleCompany(call, 'companyId')],
    search: 'name',
    sorts: { name: 'fold(name)' },
    defaultSort: 'name',
    present: (rows) => rows.map(presentSite),
  });
}

async function createSite(call: WriteCall, { input }: Arguments<SiteInput>): Promise<string> {
  await findCompany(call, input.companyId);
  return (await createRecord(call, 'site', Sites, input).catch(repeatedName)).id;
}

async function editSite(call: WriteCall, { id, input }: Arguments<Partial<SiteInput>>): Promise<void> {
  await updateRecord(call, 'site', await lockOwned(call, Sites, id), input).catch(repeatedName);
}

async function archiveSite(call: WriteCall, args: Arguments<{ archived: boolean }>): Promise<void> {
  if (args.input.archived)
    await assertNotScheduled(
      call,
      { siteId: args.id },
      'Este centro tiene una inspección programada. Termínela primero.',
    );
  await archiving('site', Sites)(call, args);
}

const editing = { permission: 'companies.edit', reply: readSite } as const;

export const sites: ApiModule = {
  routes: [
    read({ path: '/sites', permission: 'companies.read', schema: listQuerySchema, run: listSites }),
    read({ path: '/sites/:id', permission: 'companies.read', run: readSite }),
    write({ ...editing, method: 'post', path: '/sites', schema: siteCreateSchema, status: 201, run: createSite }),
    write({ ...editing, method: 'patch', path: '/sites/:id', schema: siteEditSchema, run: editSite }),
    write({ ...editing, method: 'post', path: '/sites/:id/archive', schema: archiveSchema, run: archiveSite }),
  ],
  readers: { site: whoeverFinds(findSite) },
};
