import {
  EXPOSURE_FIELDS,
  hoursCreateSchema,
  hoursEditSchema,
  hoursGridSchema,
  listQuerySchema,
  monthOf,
  splitProblem,
  type HoursWorked,
  type ListQuery,
  type MonthOfHours,
  type Page,
} from '@treile/domain';
import { Companies, MonthsWorked, type MonthWorkedRow } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import type { Call, WriteCall } from '../../services/context';
import { listPage } from '../../services/listPage';
import { problems } from '../../services/problem';
import { createRecord, findAllOwned, findOwned, lockOwned, pick, updateRecord } from '../../services/records';
import { assertPlace } from '../companies/queries';
import type { ApiModule } from '../module';

const present = (row: MonthWorkedRow): HoursWorked => pick(row, ['id', 'companyId', 'month', ...EXPOSURE_FIELDS]);

const readMonth = async (call: Call, { id }: { id: string }): Promise<HoursWorked> =>
  present(await findOwned(call, MonthsWorked, id));

async function changeMonth(call: WriteCall, row: MonthWorkedRow, values: Partial<MonthOfHours>): Promise<string> {
  await updateRecord(call, 'hours_worked', row, values);
  const problem = splitProblem(row);
  if (problem) throw problems.invalid(problem);
  return row.id;
}

/** A company has one row a month, so saving a month again corrects it. */
async function saveMonth(call: WriteCall, companyId: string, entry: MonthOfHours): Promise<string> {
  await lockOwned(call, Companies, companyId);
  const key = { companyId, month: monthOf(entry.month) };
  const [row] = await findAllOwned(call, MonthsWorked, { where: key });
  return changeMonth(call, row ?? (await createRecord(call, 'hours_worked', MonthsWorked, { ...entry, ...key })), {
    ...entry,
    ...key,
  });
}

async function deleteMonth(call: WriteCall, { id }: Arguments): Promise<void> {
  const row = await lockOwned(call, MonthsWorked, id);
  call.log('hours_worked', id, 'deleted', { before: { ...present(row) } });
  await row.destroy({ transaction: call.transaction });
}

function listMonths(call: Call, { input }: Pick<Arguments<ListQuery>, 'input'>): Promise<Page<HoursWorked>> {
  return listPage(call, MonthsWorked, input, {
    sorts: { month: 'month' },
    defaultSort: '-month',
    present: (rows) => rows.map(present),
  });
}

const path = '/hours-worked';
const editing = { method: 'post', permission: 'workers.edit', reply: readMonth } as const;

export const hoursWorked: ApiModule = {
  routes: [
    read({ path, permission: 'workers.read', schema: listQuerySchema, run: listMonths }),
    read({ path: `${path}/:id`, permission: 'workers.read', run: readMonth }),
    write({
      ...editing,
      path,
      schema: hoursCreateSchema,
      status: 201,
      run: (call, { input }) => saveMonth(call, input.companyId, input),
    }),
    write({
      ...editing,
      path: `${path}/grid`,
      schema: hoursGridSchema,
      async run(call, { input: { companyId, months } }) {
        await assertPlace(call, { companyId });
        for (const entry of months) await saveMonth(call, companyId, entry);
        return companyId;
      },
      reply: (call, { id }) => listMonths(call, { input: { companyId: id } }),
    }),
    write({
      ...editing,
      method: 'patch',
      path: `${path}/:id`,
      schema: hoursEditSchema,
      run: async (call, { id, input }) => changeMonth(call, await lockOwned(call, MonthsWorked, id), input),
    }),
    write({ ...editing, method: 'delete', path: `${path}/:id`, run: deleteMonth }),
  ],
  readers: { hours_worked: 'workers.read' },
};
