import {
  archiveSchema,
  companyQuerySchema,
  listQuerySchema,
  ppeItemEditSchema,
  ppeItemSchema,
  type PpeItem,
} from '@treile/domain';
import { PpeItems } from '../../database/models';
import { read, write } from '../../http/endpoint';
import type { Scope, Work } from '../../services/context';
import { insertRows } from '../../services/insertRows';
import { listPage } from '../../services/listPage';
import {
  archiving,
  createRecord,
  findAllOwned,
  findOwned,
  lockOwned,
  onDuplicate,
  pick,
  updateRecord,
} from '../../services/records';
import { findCompany } from '../companies/queries';
import type { ApiModule } from '../module';
import { replacementsDue } from './replacements';

// Certifications depend on the product bought, so each organization enters its own. The intervals are a starting point.
const STARTER: [name: string, replaceMonths: number, sized: boolean][] = [
  ['Casco de seguridad', 24, false],
  ['Calzado de seguridad', 12, true],
  ['Lentes de seguridad', 6, false],
  ['Guantes', 3, true],
  ['Protector auditivo', 6, false],
  ['Chaleco reflectante', 12, true],
  ['Respirador de medio rostro', 12, true],
];

export async function stockCatalogue(work: Work): Promise<void> {
  await insertRows(
    work,
    PpeItems,
    STARTER.map(([name, replaceMonths, sized]) => ({ orgId: work.orgId, name, replaceMonths, sized })),
  );
}

const present = (row: PpeItem): PpeItem =>
  pick(row, ['id', 'name', 'certification', 'replaceMonths', 'sized', 'archivedAt']);
const repeatedName = onDuplicate('name', 'El catálogo ya tiene un elemento con este nombre.');
const path = '/ppe-items';
const editing = {
  method: 'post',
  permission: 'workers.edit',
  reply: async (scope: Scope, { id }: { id: string }): Promise<PpeItem> =>
    present(await findOwned(scope, PpeItems, id)),
} as const;

export const ppeCatalogue: ApiModule = {
  routes: [
    read({
      path,
      permission: 'workers.read',
      schema: listQuerySchema,
      run: (call, { input }) =>
        listPage(call, PpeItems, input, {
          search: 'name',
          sorts: { name: 'fold(name)' },
          defaultSort: 'name',
          present: (rows) => rows.map(present),
        }),
    }),
    write({
      ...editing,
      path,
      schema: ppeItemSchema,
      status: 201,
      run: async (call, { input }) => (await createRecord(call, 'ppe_item', PpeItems, input).catch(repeatedName)).id,
    }),
    write({
      ...editing,
      method: 'patch',
      path: `${path}/:id`,
      schema: ppeItemEditSchema,
      run: async (call, { id, input }) =>
        void (await updateRecord(call, 'ppe_item', await lockOwned(call, PpeItems, id), input).catch(repeatedName)),
    }),
    write({ ...editing, path: `${path}/:id/archive`, schema: archiveSchema, run: archiving('ppe_item', PpeItems) }),
    read({
      path: '/ppe-replacements',
      permission: 'workers.read',
      schema: companyQuerySchema,
      run: async (call, { input }) => ({
        items: await replacementsDue(call, (await findCompany(call, input.companyId)).id),
        nextCursor: null,
      }),
    }),
  ],
  readers: { ppe_item: 'workers.read' },
  fieldPack: {
    'ppe-items': {
      permission: 'workers.read',
      load: async (call) => (await findAllOwned(call, PpeItems, { where: { archivedAt: null } })).map(present),
    },
  },
};
