import {
  answersSchema,
  auditCreateSchema,
  auditEditSchema,
  auditProgress,
  counted,
  editAnswers,
  mergeAnswerEdits,
  nextVersionOf,
  signSchema,
  type AnswersInput,
  type Audit,
  type AuditEdit,
  type AuditInput,
  type SignInput,
} from '@treile/domain';
import type { RecordView, WriteKind } from './kind';

const unsealed = { nextId: null, signatureKey: null, pdfKey: null, proof: null };

/** A signed audit stands, whatever still waits in this device's queue. */
function changeDraft(view: RecordView, id: string, change: (audit: Audit) => Partial<Audit>): void {
  const audit = view.get('audits', id);
  if (audit && audit.state !== 'signed') view.put('audits', { ...audit, ...change(audit) });
}

const start: WriteKind<AuditInput> = {
  collection: 'audits',
  method: 'post',
  path: () => '/audits',
  schema: auditCreateSchema,
  describe: () => 'Auditoría nueva',
  apply(view, { recordId: id, userId, madeAt, body }) {
    if (view.get('audits', id)) return;
    const {
      companyId,
      siteId,
      templateId,
      type = 'custom',
      title = '',
      subject = '',
      items = [],
      startedAt = madeAt,
    } = body;
    view.put('audits', {
      ...{ id, companyId, siteId, templateId, type, title, subject, items, startedAt, auditorId: userId, answers: [] },
      ...{ version: 1, rootId: id, previousId: null, signedAt: null, supersededAt: null, archivedAt: null },
      ...auditProgress(items, []),
      ...unsealed,
    });
  },
};

const answer: WriteKind<AnswersInput> = {
  collection: 'audits',
  method: 'patch',
  path: ({ recordId }) => `/audits/${recordId}/answers`,
  schema: answersSchema,
  describe: ({ answers }) => counted(answers.length, 'respuesta'),
  apply: (view, { recordId, body }) =>
    changeDraft(view, recordId, (audit) => {
      const answers = editAnswers(audit.answers, body.answers);
      return { answers, ...auditProgress(audit.items, answers) };
    }),
  fileKeys: ({ answers }) => answers.flatMap((edit) => edit.photoKeys ?? []),
  merge: (earlier, later) => ({ answers: mergeAnswerEdits(earlier.answers, later.answers) }),
  changes: ({ answers }) => answers.length,
};

const edit: WriteKind<AuditEdit> = {
  collection: 'audits',
  method: 'patch',
  path: ({ recordId }) => `/audits/${recordId}`,
  schema: auditEditSchema,
  describe: () => 'Datos de la auditoría',
  apply: (view, { recordId, body }) => changeDraft(view, recordId, () => body),
  merge: (earlier, later) => ({ ...earlier, ...later }),
};

const sign: WriteKind<SignInput> = {
  collection: 'audits',
  method: 'post',
  path: ({ recordId }) => `/audits/${recordId}/sign`,
  schema: signSchema,
  describe: () => 'Firma y cierre',
  apply(view, { recordId, body, madeAt, refusal }) {
    if (!refusal)
      changeDraft(view, recordId, () => ({ state: 'signed', signedAt: madeAt, signatureKey: body.signatureKey }));
  },
  fileKeys: ({ signatureKey }) => [signatureKey],
};

/** Its record is the new version, and it depends on the signed one. */
const version: WriteKind<{ id: string }> = {
  collection: 'audits',
  method: 'post',
  path: ({ dependsOn: [signedId] }) => `/audits/${signedId}/versions`,
  describe: () => 'Nueva versión',
  apply(view, { recordId, userId, dependsOn: [signedId = ''] }) {
    const signed = view.get('audits', signedId);
    if (!signed || view.get('audits', recordId)) return;
    view.put('audits', { ...nextVersionOf(signed, recordId, userId), ...unsealed });
    view.put('audits', { ...signed, nextId: signed.nextId ?? recordId });
  },
};

const discard: WriteKind<object> = {
  collection: 'audits',
  method: 'delete',
  path: ({ recordId }) => `/audits/${recordId}`,
  describe: () => 'Eliminación del borrador',
  apply(view, { recordId, refusal }) {
    const draft = view.get('audits', recordId);
    if (!draft || draft.state === 'signed' || refusal) return;
    view.remove('audits', recordId);
    const previous = view.get('audits', draft.previousId ?? '');
    if (previous) view.put('audits', { ...previous, nextId: null });
  },
};

export const auditWrites = {
  'audit.start': start,
  'audit.answer': answer,
  'audit.edit': edit,
  'audit.sign': sign,
  'audit.version': version,
  'audit.delete': discard,
};
