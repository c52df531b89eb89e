import {
  applyRowChanges,
  counted,
  countLevels,
  matrixCreateSchema,
  mergeRowChanges,
  rowChangesSchema,
  type MatrixInput,
  type RowChanges,
} from '@treile/domain';
import type { WriteKind } from './kind';

const create: WriteKind<MatrixInput> = {
  collection: 'iper-matrices',
  method: 'post',
  path: () => '/iper-matrices',
  schema: matrixCreateSchema,
  describe: () => 'Matriz nueva',
  creates: true,
  apply(view, { recordId: id, body, madeAt: updatedAt }) {
    const blank = { version: 1, revision: 0, rows: [], versions: [], counts: countLevels([]), archivedAt: null };
    if (!view.get('iper-matrices', id))
      view.put('iper-matrices', {
        siteId: null,
        reviewOn: null,
        scale: 'one_to_four',
        ...body,
        ...blank,
        id,
        updatedAt,
      });
  },
};

const touched = ({ rows = [], moves = [], removals = [] }: RowChanges): number =>
  new Set([...rows, ...moves, ...removals].map(({ id }) => id)).size;

const changeRows: WriteKind<RowChanges> = {
  collection: 'iper-matrices',
  method: 'patch',
  path: ({ recordId }) => `/iper-matrices/${recordId}/rows`,
  schema: rowChangesSchema,
  describe: (body) => `Cambios en ${counted(touched(body), 'riesgo')}`,
  quote: ({ rows }) => rows?.map(({ hazard, risk, controls }) => `${hazard}: ${risk}. ${controls}`).join('\n'),
  skipsReply: true,
  apply: (view, { recordId, body, madeAt }) =>
    view.change('iper-matrices', recordId, (matrix) => {
      const rows = applyRowChanges(matrix.rows, body, madeAt);
      return { rows, counts: countLevels(rows) };
    }),
  merge: mergeRowChanges,
  changes: touched,
};

export const iperWrites = { 'iper_matrix.create': create, 'iper_matrix.rows': changeRows };
