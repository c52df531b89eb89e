import {
  archiveSchema,
  field,
  listQuerySchema,
  matrixCopySchema,
  matrixCreateSchema,
  matrixEditSchema,
  publishSchema,
  rowChangesSchema,
} from '@treile/domain';
import { object } from 'yup';
import { IperMatrices } from '../../database/models';
import { read, write } from '../../http/endpoint';
import { archiving, lockOwned } from '../../services/records';
import type { ApiModule } from '../module';
import { exportMatrix } from './exportMatrix';
import { copyMatrix, createMatrix, editMatrix, publishMatrix } from './matrices';
import { listMatrices, matricesInUse, readMatrix, readVersion, suggestions } from './queries';
import { saveRows } from './saveRows';

const path = '/iper-matrices';
const permission = 'iper.read';
const editing = { method: 'post', permission: 'iper.edit', reply: readMatrix } as const;

export const iperMatrices: ApiModule = {
  routes: [
    read({ path, permission, schema: listQuerySchema, run: listMatrices }),
    read({ path: `${path}/:id`, permission, schema: object({ since: field.count(2 ** 31 - 1) }), run: readMatrix }),
    read({ path: '/iper-versions/:id', permission, run: readVersion }),
    read({
      method: 'post',
      path: `${path}/:id/export`,
      permission,
      schema: object({ versionId: field.id() }),
      run: exportMatrix,
    }),
    write({ ...editing, path, schema: matrixCreateSchema, status: 201, run: createMatrix }),
    write({ ...editing, method: 'patch', path: `${path}/:id`, schema: matrixEditSchema, run: editMatrix }),
    write({
      ...editing,
      method: 'patch',
      path: `${path}/:id/rows`,
      schema: rowChangesSchema,
      run: async (call, { id, input }) => saveRows(call, await lockOwned(call, IperMatrices, id), input),
    }),
    write({ ...editing, path: `${path}/:id/copy`, schema: matrixCopySchema, status: 201, run: copyMatrix }),
    write({ ...editing, path: `${path}/:id/publish`, schema: publishSchema, run: publishMatrix }),
    write({
      ...editing,
      path: `${path}/:id/archive`,
      schema: archiveSchema,
      run: archiving('iper_matrix', IperMatrices),
    }),
  ],
  readers: { iper_matrix: permission, iper_row: permission },
  fieldPack: {
    'iper-matrices': { permission, load: matricesInUse },
    'iper-suggestions': { permission: 'iper.edit', load: suggestions },
  },
};
