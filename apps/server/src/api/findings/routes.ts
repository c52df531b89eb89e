import {
  closeFindingSchema,
  commentSchema,
  findingCreateSchema,
  findingEditSchema,
  findingExportSchema,
  findingQuerySchema,
  observationCreateSchema,
} from '@treile/domain';
import { read, write } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import type { ApiModule } from '../module';
import { mailAssignments } from './assignmentMail';
import { raiseFinding, recordObservation, withdrawFinding } from './byHand';
import { exportFindings } from './exportFindings';
import { closeFinding, commentOnFinding, editFinding, reopenFinding } from './followUp';
import { logOverdueFindings } from './overdue';
import { findFinding, listFindings, openFindings, readFinding } from './queries';

const working = { method: 'post', permission: 'findings.workOnOwn', reply: readFinding } as const;

export const findings: ApiModule = {
  routes: [
    read({ path: '/findings', permission: 'findings.read', schema: findingQuerySchema, run: listFindings }),
    read({ path: '/findings/:id', permission: 'findings.read', run: readFinding }),
    read({
      method: 'post',
      path: '/findings/export',
      permission: 'findings.read',
      schema: findingExportSchema,
      run: exportFindings,
    }),
    write({
      ...working,
      path: '/findings',
      permission: 'findings.edit',
      schema: findingCreateSchema,
      status: 201,
      run: raiseFinding,
    }),
    write({
      ...working,
      path: '/findings/observations',
      permission: 'findings.edit',
      schema: observationCreateSchema,
      status: 201,
      run: recordObservation,
    }),
    write({ ...working, method: 'delete', path: '/findings/:id', permission: 'findings.edit', run: withdrawFinding }),
    write({ ...working, method: 'patch', path: '/findings/:id', schema: findingEditSchema, run: editFinding }),
    write({ ...working, path: '/findings/:id/comments', schema: commentSchema, run: commentOnFinding }),
    write({ ...working, path: '/findings/:id/close', schema: closeFindingSchema, run: closeFinding }),
    write({ ...working, path: '/findings/:id/reopen', permission: 'findings.edit', run: reopenFinding }),
  ],
  readers: { finding: whoeverFinds(findFinding) },
  fieldPack: { findings: { permission: 'findings.read', load: openFindings } },
  jobs: [mailAssignments],
  routines: [logOverdueFindings],
};
