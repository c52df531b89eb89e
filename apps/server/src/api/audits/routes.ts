import {
  answersSchema,
  archiveSchema,
  auditCreateSchema,
  auditEditSchema,
  auditQuerySchema,
  newVersionSchema,
  signSchema,
} from '@treile/domain';
import { read, write } from '../../http/endpoint';
import type { ApiModule } from '../module';
import { answerAudit, deleteDraft, editAudit, startAudit } from './drafts';
import { auditsForTheField, listAudits, readAudit } from './queries';
import { auditReport } from './report';
import { archiveAudit, signAudit, startVersion } from './signed';

const editing = { method: 'post', permission: 'audits.edit', reply: readAudit } as const;

export const audits: ApiModule = {
  routes: [
    read({ path: '/audits', permission: 'audits.read', schema: auditQuerySchema, run: listAudits }),
    read({ path: '/audits/:id', permission: 'audits.read', run: readAudit }),
    write({ ...editing, path: '/audits', schema: auditCreateSchema, status: 201, run: startAudit }),
    write({ ...editing, method: 'patch', path: '/audits/:id', schema: auditEditSchema, run: editAudit }),
    write({ ...editing, method: 'patch', path: '/audits/:id/answers', schema: answersSchema, run: answerAudit }),
    write({ ...editing, method: 'delete', path: '/audits/:id', run: deleteDraft }),
    write({ ...editing, path: '/audits/:id/sign', permission: 'audits.sign', schema: signSchema, run: signAudit }),
    write({ ...editing, path: '/audits/:id/versions', schema: newVersionSchema, status: 201, run: startVersion }),
    write({ ...editing, path: '/audits/:id/archive', schema: archiveSchema, run: archiveAudit }),
  ],
  readers: { audit: 'audits.read' },
  fieldPack: { audits: { permission: 'audits.read', load: auditsForTheField } },
  signables: [auditReport],
};
