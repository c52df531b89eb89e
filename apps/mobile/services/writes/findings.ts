import {
  buildObservedFinding,
  closeFindingSchema,
  commentSchema,
  findingCreateSchema,
  findingEditSchema,
  findingFrom,
  getFollowUpChanges,
  observationCreateSchema,
  type CloseFindingInput,
  type CommentInput,
  type FindingEdit,
  type FindingInput,
  type Instant,
  type ObservationInput,
  type RaisedFinding,
} from '@treile/domain';
import type { RecordView, WriteKind } from './kind';

const untouched = { progress: 'open', state: 'open', closedAt: null, closedBy: null, closingNote: '' } as const;

/** Shows a source's new, changed and dropped findings before the server has heard of them. */
export function restateFindings(
  view: RecordView,
  before: RaisedFinding[],
  after: RaisedFinding[],
  createdAt: Instant,
): void {
  for (const { id } of before) if (!after.some((stated) => stated.id === id)) view.remove('findings', id);
  for (const stated of after) {
    const known = view.get('findings', stated.id);
    // One that was raised before and is not on the device has been closed.
    if (!known && before.some(({ id }) => id === stated.id)) continue;
    view.put('findings', { ...untouched, evidenceKeys: [], comments: [], createdAt, ...known, ...stated });
  }
}

export function commentWrite(collection: 'findings' | 'alerts'): WriteKind<CommentInput> {
  return {
    collection,
    method: 'post',
    path: ({ recordId }) => `/${collection}/${recordId}/comments`,
    schema: commentSchema,
    describe: () => 'Comentario',
    quote: ({ text }) => text,
    apply(view, { recordId, userId: authorId, madeAt, body: { id = '', text = '', photoKeys = [] } }) {
      view.change(collection, recordId, ({ comments }) => ({
        comments: comments.some((comment) => comment.id === id)
          ? comments
          : [...comments, { id, authorId, text, photoKeys, madeAt }],
      }));
    },
    fileKeys: ({ photoKeys = [] }) => photoKeys,
  };
}

const raise: WriteKind<FindingInput> = {
  collection: 'findings',
  method: 'post',
  path: () => '/findings',
  schema: findingCreateSchema,
  describe: ({ sourceType }) => (sourceType === 'alert' ? 'Hallazgo nuevo' : 'Medida correctiva'),
  quote: ({ description }) => description,
  creates: true,
  apply(view, { recordId: id, body, madeAt }) {
    const { sourceId, sourceType: _type, ...action } = body;
    const accident = view.get('accidents', sourceId);
    const source = accident ?? view.get('alerts', sourceId);
    if (!source || view.get('findings', id)) return;
    const cause = accident?.nodes.find((node) => node.id === body.causeNodeId);
    restateFindings(view, [], [findingFrom(id, body, source, cause?.text)], madeAt);
    view.change('alerts', sourceId, (alert) => getFollowUpChanges(alert, { findingId: id }));
    view.change('accidents', sourceId, ({ actions }) => ({
      actions: [...actions.filter((other) => other.id !== id), { ...action, id }],
    }));
  },
};

const observe: WriteKind<ObservationInput> = {
  collection: 'findings',
  method: 'post',
  path: () => '/findings/observations',
  schema: observationCreateSchema,
  describe: () => 'Hallazgo nuevo',
  quote: ({ description }) => description,
  creates: true,
  apply(view, { recordId, body, madeAt }) {
    if (!view.get('findings', recordId)) restateFindings(view, [], [buildObservedFinding(recordId, body)], madeAt);
  },
  fileKeys: ({ photoKeys }) => photoKeys,
};

const edit: WriteKind<FindingEdit> = {
  collection: 'findings',
  method: 'patch',
  path: ({ recordId }) => `/findings/${recordId}`,
  schema: findingEditSchema,
  describe: ({ state }) => (state ? 'Cambio de estado del hallazgo' : 'Asignación del hallazgo'),
  apply(view, { recordId, body: { state, ...assignment } }) {
    view.change('findings', recordId, ({ progress }) => ({
      ...assignment,
      ...(state && progress !== 'closed' && { progress: state }),
    }));
    view.change('accidents', view.get('findings', recordId)?.sourceId ?? '', ({ actions }) => ({
      actions: actions.map((action) => (action.id === recordId ? { ...action, ...assignment } : action)),
    }));
  },
  merge: (earlier, later) => ({ ...earlier, ...later }),
};

const close: WriteKind<CloseFindingInput> = {
  collection: 'findings',
  method: 'post',
  path: ({ recordId }) => `/findings/${recordId}/close`,
  schema: closeFindingSchema,
  describe: () => 'Cierre del hallazgo',
  quote: ({ note }) => note,
  apply(view, { recordId, userId, madeAt, refusal, body: { note = '', evidenceKeys = [] } }) {
    if (refusal || view.get('findings', recordId)?.closedAt) return;
    view.change('findings', recordId, () => ({
      progress: 'closed' as const,
      closedAt: madeAt,
      closedBy: userId,
      closingNote: note,
      evidenceKeys,
    }));
  },
  fileKeys: ({ evidenceKeys = [] }) => evidenceKeys,
};

export const findingWrites = {
  'finding.raise': raise,
  'finding.observe': observe,
  'finding.edit': edit,
  'finding.comment': commentWrite('findings'),
  'finding.close': close,
};
