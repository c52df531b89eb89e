import {
  companyCreateSchema,
  companyEditSchema,
  listQuerySchema,
  type CompanyEdit,
  type CompanyInput,
} from '@treile/domain';
import { Companies } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import type { WriteCall } from '../../services/context';
import { attachImages } from '../../services/files/attachments';
import { createRecord, lockOwned, onDuplicate, updateRecord } from '../../services/records';
import type { ApiModule } from '../module';
import { allCompanies, findCompany, listCompanies, readCompany } from './queries';

const repeatedRut = onDuplicate('rut', 'Ya tiene una empresa con este RUT.');

async function createCompany(call: WriteCall, { input }: Arguments<CompanyInput>): Promise<string> {
  const { id } = await createRecord(call, 'company', Companies, input).catch(repeatedRut);
  if (input.logoKey) await attachImages(call, 'company', id, [input.logoKey]);
  return id;
}

async function editCompany(call: WriteCall, { id, input }: Arguments<CompanyEdit>): Promise<void> {
  await updateRecord(call, 'company', await lockOwned(call, Companies, id), input).catch(repeatedRut);
  if (input.logoKey) await attachImages(call, 'company', id, [input.logoKey]);
}

const editing = { permission: 'companies.edit', reply: readCompany } as const;

export const companies: ApiModule = {
  routes: [
    read({ path: '/companies', permission: 'companies.read', schema: listQuerySchema, run: listCompanies }),
    read({ path: '/companies/:id', permission: 'companies.read', run: readCompany }),
    write({
      ...editing,
      method: 'post',
      path: '/companies',
      schema: companyCreateSchema,
      status: 201,
      run: createCompany,
    }),
    write({ ...editing, method: 'patch', path: '/companies/:id', schema: companyEditSchema, run: editCompany }),
  ],
  readers: { company: whoeverFinds(findCompany) },
  fieldPack: { companies: { permission: 'companies.read', load: allCompanies } },
};
