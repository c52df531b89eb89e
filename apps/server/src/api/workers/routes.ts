import {
  workerCreateSchema,
  workerEditSchema,
  workerQuerySchema,
  type Page,
  type Worker,
  type WorkerInput,
  type WorkerQuery,
} from '@treile/domain';
import { Sites, Workers } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import type { Scope, WriteCall } from '../../services/context';
import { listPage } from '../../services/listPage';
import {
  assertOwned,
  createRecord,
  findOwned,
  lockOwned,
  onDuplicate,
  pick,
  updateRecord,
} from '../../services/records';
import { findCompany } from '../companies/queries';
import type { ApiModule } from '../module';
import { rosterOf, WORKER_FIELDS } from './roster';

const repeatedRut = onDuplicate(
  'rut',
  'La empresa ya tiene a una persona con este RUT. Si está inactiva, búsquela con el filtro Estado y reactívela.',
);

async function readWorker(scope: Scope, { id }: { id: string }): Promise<Worker> {
  return pick(await findOwned(scope, Workers, id), WORKER_FIELDS);
}

function listWorkers(scope: Scope, { input }: Arguments<WorkerQuery>): Promise<Page<Worker>> {
  return listPage(scope, Workers, input, {
    equal: pick(input, ['siteId', 'active']),
    foldedSearch: 'search',
    sorts: { name: 'fold(name)', position: 'fold(position)', rut: "lpad(rut, 12, '0')" },
    defaultSort: 'name',
    present: (rows) => rows.map((row) => pick(row, WORKER_FIELDS)),
  });
}

async function addWorker(call: WriteCall, { input }: Arguments<WorkerInput>): Promise<string> {
  const { id: companyId } = await findCompany(call, input.companyId);
  await assertOwned(call, Sites, [input.siteId], { companyId });
  return (await createRecord(call, 'worker', Workers, input).catch(repeatedRut)).id;
}

async function editWorker(call: WriteCall, { id, input }: Arguments<Partial<WorkerInput>>): Promise<void> {
  const worker = await lockOwned(call, Workers, id);
  await assertOwned(call, Sites, [input.siteId], { companyId: worker.companyId });
  await updateRecord(call, 'worker', worker, input).catch(repeatedRut);
}

const editing = { permission: 'workers.edit', reply: readWorker } as const;

export const workers: ApiModule = {
  routes: [
    read({ path: '/workers', permission: 'workers.read', schema: workerQuerySchema, run: listWorkers }),
    read({ path: '/workers/:id', permission: 'workers.read', run: readWorker }),
    write({ ...editing, method: 'post', path: '/workers', schema: workerCreateSchema, status: 201, run: addWorker }),
    write({ ...editing, method: 'patch', path: '/workers/:id', schema: workerEditSchema, run: editWorker }),
  ],
  readers: { worker: 'workers.read' },
  fieldPack: { workers: { permission: 'workers.read', load: rosterOf } },
};
