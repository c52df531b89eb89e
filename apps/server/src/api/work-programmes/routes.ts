import { randomUUID } from 'node:crypto';
import {
  addDays,
  chileDay,
  draftMeasures,
  evaluationSchema,
  formatNumber,
  MAX_MEASURES,
  PROGRAMME_DAYS,
  programmeCreateSchema,
  programmeEditSchema,
  signerIdFor,
  type MeasureProgress,
  type RaisedFinding,
  type WorkProgramme,
} from '@treile/domain';
import { Op } from 'sequelize';
import { Findings, IperMatrices, Users, WorkProgrammes } from '../../database/models';
import { read, type Arguments } from '../../http/endpoint';
import type { Call, Scope, WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { assertOwned, findAllOwned, findOwned, groupBy, lockOwned, pick, updateRecord } from '../../services/records';
import { collectable } from '../../services/signing/collectable';
import { stillOpen } from '../findings/queries';
import { restateFindings } from '../findings/raise';
import { publishedMatrices } from '../iper-matrices/published';
import type { ApiModule } from '../module';
import type { Operation } from '../signatures/operations';
import { signableModule } from '../signatures/signableModule';

/** A measure that is still open under the matrix's last programme goes on as the same finding. */
async function draftFrom(
  call: WriteCall,
  matrixId: string,
): Promise<Pick<WorkProgramme, 'companyId' | 'matrixVersionId' | 'matrixName' | 'dueOn' | 'measures'>> {
  const { companyId } = await lockOwned(call, IperMatrices, matrixId);
  const matrix = (await publishedMatrices(call, companyId)).find(({ id }) => id === matrixId);
  if (!matrix) throw problems.invalid('Publique primero la matriz.', 'matrixId');
  const earlier = await findAllOwned(call, WorkProgrammes, {
    where: { companyId, matrixId },
    attributes: ['id', 'matrixVersionId'],
  });
  if (earlier.some(({ matrixVersionId }) => matrixVersionId === matrix.versionId))
    throw problems.duplicate('Esa versión de la matriz ya tiene su programa.', 'matrixId');
  const underWay = groupBy(
    await findAllOwned(call, Findings, { where: { ...stillOpen, sourceId: earlier.map(({ id }) => id) } }),
    ({ description }) => description,
  );
  const measures = draftMeasures(matrix.rows, chileDay(call.deviceAt)).map((measure) => {
    const [begun] = underWay.get(measure.text) ?? [];
    return {
      ...measure,
      ...(begun ? pick(begun, ['id', 'ownerId', 'dueDate']) : { id: randomUUID(), ownerId: call.user.id }),
    };
  });
  if (measures.length > MAX_MEASURES)
    throw problems.invalid(
      `Un programa admite hasta ${formatNumber(MAX_MEASURES)} medidas. Divida la matriz por centro o proceso.`,
      'matrixId',
    );
  return {
    companyId,
    measures,
    matrixVersionId: matrix.versionId,
    matrixName: `${matrix.name}, versión ${matrix.version}`,
    dueOn: addDays(matrix.publishedOn, PROGRAMME_DAYS),
  };
}

async function findingsOf(scope: Scope, programmeId: string | null): Promise<RaisedFinding[]> {
  if (!programmeId) return [];
  const { companyId, matrixId, measures } = await findOwned(scope, WorkProgrammes, programmeId);
  const { siteId } = await findOwned(scope, IperMatrices, matrixId, { attributes: ['siteId'] });
  const source = { companyId, siteId, sourceType: 'programme', sourceId: programmeId } as const;
  return measures.map(({ text, about, ...measure }) => ({
    ...measure,
    ...source,
    origin: `${matrixId}/${measure.id}`,
    description: text,
    requirement: about,
    photoKeys: [],
  }));
}

async function progressOf(call: Call, { id }: Arguments): Promise<{ items: MeasureProgress[] }> {
  const { measures } = await findOwned(call, WorkProgrammes, id);
  const where = { id: measures.map((measure) => measure.id), withdrawnAt: null };
  return {
    items: await findAllOwned(call, Findings, {
      where,
      attributes: ['id', 'dueDate', 'ownerId', 'progress'],
      raw: true,
    }),
  };
}

const evaluate: Operation<{ evaluation: string }> = async (_resource, call, { id, input }) => {
  const programme = await lockOwned(call, WorkProgrammes, id);
  if (programme.state !== 'signed') throw problems.conflict('not_signed', 'El programa aún no está aprobado.');
  await updateRecord(
    call,
    'work_programme',
    programme,
    { ...input, evaluatedOn: chileDay(call.deviceAt) },
    'evaluated',
  );
};

const shared = signableModule(
  {
    signing: collectable({
      kind: 'work_programme',
      folioPrefix: 'PRO',
      table: WorkProgrammes,
      signers: async (_scope, { id, approverName, approverRut, approverEmail }) => [
        {
          id: signerIdFor(id, 'approver'),
          workerId: null,
          signerName: approverName,
          signerRut: approverRut,
          signerEmail: approverEmail,
          signerPhone: null,
          capacity: 'Representante legal',
        },
      ],
      onSigned: async (work, { id, previousId }) =>
        restateFindings(work, await findingsOf(work, previousId), await findingsOf(work, id)),
    }),
    create: {
      schema: programmeCreateSchema,
      values: async (call, input) => ({ ...input, ...(await draftFrom(call, input.matrixId)) }),
    },
    edit: {
      schema: programmeEditSchema,
      async values(call, input, { matrixId }) {
        const { measures = [] } = input;
        await assertOwned(
          call,
          Users,
          measures.map(({ ownerId }) => ownerId),
        );
        const elsewhere = { id: measures.map(({ id }) => id), origin: { [Op.notLike]: `${matrixId}/%` } };
        if (await Findings.count({ where: elsewhere, transaction: call.transaction })) throw problems.duplicate();
        return input;
      },
    },
    list: { search: 'matrix_name', sorts: { date: 'created_at' }, defaultSort: '-date' },
  },
  { evaluate: { schema: evaluationSchema, run: evaluate } },
);

export const workProgrammes: ApiModule = {
  ...shared,
  routes: [...shared.routes, read({ path: '/work-programmes/:id/progress', permission: 'iper.read', run: progressOf })],
};
