import { ARCHIVE_DAYS, daysFromNow, listQuerySchema, type Archive, type Permission } from '@treile/domain';
import { Op, type WhereOptions } from 'sequelize';
import type { AnyObjectSchema, InferType } from 'yup';
import { Archives, type ArchiveRow } from '../../database/models';
import { now } from '../../database/table';
import { read, write } from '../../http/endpoint';
import { archiveJob, safeName, type ArchiveEntry } from '../../services/archives';
import type { Call, Scope, Work } from '../../services/context';
import { failingJobs, startJob } from '../../services/jobs';
import { listPage } from '../../services/listPage';
import { problems } from '../../services/problem';
import { createRecord, findOwned, pick } from '../../services/records';
import { makeLink } from '../../services/secretLinks';
import { runWork } from '../../services/timeline/work';
import type { ApiModule } from '../module';

interface ArchiveKind<Schema extends AnyObjectSchema> {
  kind: ArchiveRow['kind'];
  path: string;
  permission: Permission;
  schema: Schema;
  describe: (
    call: Call,
    input: InferType<Schema>,
  ) => Promise<Pick<Archive, 'name' | 'from' | 'to' | 'companyId' | 'workerId'>>;
  entriesOf: (scope: Scope, archive: ArchiveRow) => Promise<ArchiveEntry[]>;
  /** How long a download link lives, if less than the zip. */
  linkDays?: number;
}

/** The routes and the job of one kind of zip. */
export function archiveModule<Schema extends AnyObjectSchema>({
  kind,
  path,
  permission,
  schema,
  describe,
  entriesOf,
  linkDays = ARCHIVE_DAYS,
}: ArchiveKind<Schema>): ApiModule {
  const build = archiveJob(`build_${kind}`, entriesOf);
  const current = (): WhereOptions => ({ kind, expiresAt: { [Op.gt]: now() } });
  const find = (scope: Scope, id: string): Promise<ArchiveRow> => findOwned(scope, Archives, id, { where: current() });

  async function present(call: Call, rows: ArchiveRow[]): Promise<Archive[]> {
    const failing = await failingJobs(
      call,
      build,
      rows.map(({ id }) => id),
    );
    return rows.map((row) => ({
      ...pick(row, [
        'id',
        'companyId',
        'workerId',
        'name',
        'from',
        'to',
        'total',
        'done',
        'size',
        'createdAt',
        'expiresAt',
      ]),
      failing: failing.has(row.id),
    }));
  }

  async function handOverLink(work: Work, id: string): Promise<{ url: string }> {
    const { size, expiresAt } = await find(work, id);
    if (size === null) throw problems.conflict('not_ready', 'El archivo aún se está preparando.');
    const limit = daysFromNow(linkDays);
    work.log(kind, id, 'linked');
    return {
      url: `${work.services.publicUrl}/download/${await makeLink(work, { purpose: 'download', targetId: id }, limit < expiresAt ? limit : expiresAt)}`,
    };
  }

  const reply = async (call: Call, { id }: { id: string }): Promise<Archive | undefined> =>
    (await present(call, [await find(call, id)]))[0];
  const posting = { method: 'post', permission } as const;
  return {
    routes: [
      read({
        path,
        permission,
        schema: listQuerySchema,
        run: (call, { input }) =>
          listPage(call, Archives, input, {
            where: [current()],
            sorts: { date: 'created_at' },
            defaultSort: '-date',
            present: (rows) => present(call, rows),
          }),
      }),
      read({ path: `${path}/:id`, permission, run: reply }),
      write({
        ...posting,
        path,
        schema,
        status: 201,
        allowance: { name: 'archives', attempts: 60, minutes: 60 },
        async run(call, { input }) {
          const details = await describe(call, input);
          const { id } = await createRecord(call, kind, Archives, {
            ...details,
            kind,
            name: safeName(details.name),
            expiresAt: daysFromNow(ARCHIVE_DAYS),
          });
          await startJob(call, build, id);
          return id;
        },
        reply,
      }),
      write({
        ...posting,
        path: `${path}/:id/retry`,
        run: async (call, { id }) => startJob(call, build, (await find(call, id)).id),
        reply,
      }),
      read({
        ...posting,
        path: `${path}/:id/link`,
        run: (call, { id }) => runWork(call, call.user, (work) => handOverLink(work, id)),
      }),
    ],
    readers: { [kind]: permission },
    jobs: [build],
  };
}
