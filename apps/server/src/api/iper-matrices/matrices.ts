import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMonths,
  chileDay,
  countLevels,
  fitsScale,
  NOTICE_DAYS,
  riskOf,
  type MatrixInput,
  type Risk,
} from '@treile/domain';
import { IperMatrices, IperVersions, Sites } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { hashJson } from '../../services/hash';
import { problems } from '../../services/problem';
import { assertOwned, createRecord, findOwned, lockOwned, pick, updateRecord } from '../../services/records';
import { assertPlace } from '../companies/queries';
import type { Importer } from '../imports/importer';
import { rowsOf } from './queries';
import { saveRows } from './saveRows';

/** Rows that come with the matrix and carry no time lose to any edit of them. */
const BEFORE_ANY_EDIT = '2000-01-01T00:00:00.000Z';

export async function createMatrix(
  call: WriteCall,
  { input: { rows = [], ...details } }: Pick<Arguments<MatrixInput>, 'input'>,
): Promise<string> {
  await assertPlace(call, details);
  const matrix = await createRecord(call, 'iper_matrix', IperMatrices, { ...details, counts: countLevels([]) });
  await saveRows(call, matrix, { rows: rows.map((row) => ({ id: randomUUID(), editedAt: BEFORE_ANY_EDIT, ...row })) });
  return matrix.id;
}

export async function editMatrix(call: WriteCall, { id, input }: Arguments<Partial<MatrixInput>>): Promise<void> {
  const matrix = await lockOwned(call, IperMatrices, id);
  await assertOwned(call, Sites, [input.siteId], { companyId: matrix.companyId });
  const { scale = matrix.scale } = input;
  if (scale !== matrix.scale && !(await rowsOf(call, matrix)).every((row) => fitsScale(row, scale))) {
    throw problems.invalid('Hay riesgos evaluados con 3, que esa escala no tiene. Cámbielos primero.', 'scale');
  }
  await updateRecord(call, 'iper_matrix', matrix, input);
}

export async function copyMatrix(call: WriteCall, { id, input }: Arguments<MatrixInput>): Promise<string> {
  const original = await findOwned(call, IperMatrices, id);
  return createMatrix(call, {
    input: { ...input, scale: original.scale, rows: (await rowsOf(call, original)).map(riskOf) },
  });
}

/** Publishing is also the yearly review, so a review date that is missing or near moves on a year. */
export async function publishMatrix(
  call: WriteCall,
  { id, input: { reason } }: Arguments<{ reason: string }>,
): Promise<void> {
  const { orgId, user, transaction, deviceAt: publishedAt } = call;
  const matrix = await lockOwned(call, IperMatrices, id);
  const rows = await rowsOf(call, matrix);
  if (rows.length === 0) throw problems.conflict('empty', 'Agregue al menos un riesgo antes de publicar.');
  const heading = pick(matrix, ['companyId', 'siteId', 'name', 'scale', 'version']);
  await IperVersions.create(
    { ...heading, orgId, matrixId: id, reason, rows, publishedBy: user.id, publishedAt },
    { transaction, returning: false },
  );
  call.log('iper_matrix', id, 'published', { version: matrix.version, reason, rowsHash: hashJson(rows) });
  const day = chileDay(publishedAt);
  const reviewOn =
    matrix.reviewOn && matrix.reviewOn > addDays(day, NOTICE_DAYS) ? matrix.reviewOn : addMonths(day, 12);
  await matrix.update({ version: matrix.version + 1, reviewOn }, { transaction });
}

export const matrixImporter: Importer<Risk> = {
  permission: 'iper.edit',
  async commit(call, companyId, { rows, mapping: { name = '', siteId, scale } }) {
    return {
      added: rows.length,
      recordId: await createMatrix(call, { input: { companyId, name, siteId, scale, rows: rows.map(riskOf) } }),
    };
  },
};
