import {
  answersSchema,
  auditCreateSchema,
  auditEditSchema,
  auditFindings,
  auditProgress,
  chileDay,
  counted,
  dueAfterInspection,
  editAnswers,
  mergeAnswerEdits,
  nextVersionOf,
  signSchema,
  type Answer,
  type AnswersInput,
  type Audit,
  type AuditEdit,
  type AuditInput,
  type RaisedFinding,
  type SignInput,
} from '@treile/domain';
import { restateFindings } from './findings';
import type { RecordView, WriteKind } from './kind';

const unsealed = { nextId: null, signatureKey: null, pdfKey: null, proof: null };

/** A signed audit stands, whatever still waits in this device's queue. */
function changeDraft(view: RecordView, id: string, change: (audit: Audit) => Partial<Audit>): void {
  const audit = view.get('audits', id);
  if (audit && audit.state !== 'signed') view.put('audits', { ...audit, ...change(audit) });
}

/** The findings that a draft raises itself. Inherited ones change on the server, when the new version is signed. */
function ownFindings(view: RecordView, audit: Audit, answers: Answer[]): RaisedFinding[] {
  const inherited = view.get('audits', audit.previousId ?? '')?.answers.map(({ finding }) => finding?.id) ?? [];
  return auditFindings(audit, answers).filter(
    ({ id }) => !inherited.includes(id) && (view.get('findings', id)?.sourceId ?? audit.id) === audit.id,
  );
}

const start: WriteKind<AuditInput> = {
  collection: 'audits',
  method: 'post',
  path: () => '/audits',
  schema: auditCreateSchema,
  describe: () => 'Auditoría nueva',
  creates: true,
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
      ...{ scheduleId: body.scheduleId ?? null, scheduledFor: body.scheduledFor ?? null },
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
  quote: ({ answers }) => answers.flatMap(({ note }) => note || []).join('\n'),
  apply: (view, { recordId, body, madeAt }) =>
    changeDraft(view, recordId, (audit) => {
      const answers = editAnswers(audit.answers, body.answers);
      const editedIds = new Set(body.answers.map(({ itemId }) => itemId));
      const raisedBy = (all: Answer[]): RaisedFinding[] =>
        ownFindings(
          view,
          audit,
          all.filter(({ itemId }) => editedIds.has(itemId)),
        );
      restateFindings(view, raisedBy(audit.answers), raisedBy(answers), madeAt);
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
  signs: true,
  apply(view, { recordId, body, madeAt, refusal }) {
    const audit = view.get('audits', recordId);
    if (refusal || !audit) return;
    changeDraft(view, recordId, () => ({ state: 'signed', signedAt: madeAt, signatureKey: body.signatureKey }));
    const { scheduleId, scheduledFor, version } = audit;
    if (!scheduleId || !scheduledFor || version > 1) return;
    view.change('inspection-schedules', scheduleId, (schedule) => ({
      dueOn: dueAfterInspection(schedule, scheduledFor, chileDay(madeAt)),
    }));
  },
  fileKeys: ({ signatureKey }) => [signatureKey],
};

/** Its record is the new version, and it depends on the signed one. */
const version: WriteKind<{ id: string }> = {
  collection: 'audits',
  method: 'post',
  path: ({ dependsOn: [signedId] }) => `/audits/${signedId}/versions`,
  describe: () => 'Nueva versión',
  creates: true,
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
  apply(view, { recordId, refusal, madeAt }) {
    const draft = view.get('audits', recordId);
    if (!draft || draft.state === 'signed' || refusal) return;
    restateFindings(view, ownFindings(view, draft, draft.answers), [], madeAt);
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
