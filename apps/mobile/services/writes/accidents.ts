import {
  accidentCreateSchema,
  accidentEditSchema,
  field,
  getFollowUpChanges,
  newNode,
  nodeCreateSchema,
  nodeEditSchema,
  signSchema,
  withoutNode,
  type AccidentEdit,
  type AccidentInput,
  type NodeEdit,
  type NodeInput,
  type SignInput,
} from '@treile/domain';
import type { WriteKind } from './kind';
import { deletionWrite } from './signables';

const collection = 'accidents';
const photosIn = ({ photoKeys = [] }: AccidentEdit): string[] => photoKeys;

const report: WriteKind<AccidentInput> = {
  collection,
  method: 'post',
  path: () => '/accidents',
  schema: accidentCreateSchema,
  describe: () => 'Reporte de accidente',
  quote: ({ description }) => description,
  creates: true,
  apply(view, { recordId: id, body }) {
    if (view.get(collection, id)) return;
    view.put(collection, {
      ...{ siteId: null, workerId: null, alertId: null, learnedAt: null, archivedAt: null, oirlPdfKey: null },
      ...{ photoKeys: [], criteria: [], nodes: [], statements: [], actions: [], reports: [] },
      ...{ state: 'reported', version: 1, fatal: false, steps: {}, diatFolio: '', lostDays: 0, chargedDays: 0 },
      ...body,
      id,
      workerName: view.get('workers', body.workerId ?? '')?.name ?? '',
    });
    view.change('alerts', body.alertId ?? '', (alert) => getFollowUpChanges(alert, { accidentId: id }));
  },
  fileKeys: photosIn,
};

const edit: WriteKind<AccidentEdit> = {
  collection,
  method: 'patch',
  path: ({ recordId }) => `/accidents/${recordId}`,
  schema: accidentEditSchema,
  describe: ({ steps }) => (steps ? 'Suspensión y avisos' : 'Datos del accidente'),
  quote: ({ description }) => description,
  apply: (view, { recordId, body }) =>
    view.change(collection, recordId, ({ steps }) => ({
      ...body,
      ...(body.workerId !== undefined && { workerName: view.get('workers', body.workerId ?? '')?.name ?? '' }),
      steps: { ...steps, ...body.steps },
    })),
  fileKeys: photosIn,
};

const sign: WriteKind<SignInput> = {
  collection,
  method: 'post',
  path: ({ recordId }) => `/accidents/${recordId}/oirl`,
  schema: signSchema,
  describe: () => 'Firma del informe de investigación',
  signs: true,
  apply: (view, { recordId, refusal }) =>
    refusal || view.change(collection, recordId, () => ({ state: 'closed' as const })),
  fileKeys: ({ signatureKey }) => [signatureKey],
};

/** A node's route answers with the node, and the device keeps it inside its accident. */
const onTree = { collection, skipsReply: true, describe: (): string => 'Árbol de causas' } as const;

const addNode: WriteKind<NodeInput> = {
  ...onTree,
  method: 'post',
  path: () => '/cause-nodes',
  schema: nodeCreateSchema,
  quote: ({ text }) => text,
  apply: (view, { recordId, body: { id = '', ...input } }) =>
    view.change(collection, recordId, ({ nodes, state }) => ({
      state: state === 'reported' ? ('investigating' as const) : state,
      nodes: nodes.some((node) => node.id === id) ? nodes : [...nodes, newNode(id, input)],
    })),
};

const editNode: WriteKind<NodeEdit & { id: string }> = {
  ...onTree,
  method: 'patch',
  path: ({ body }) => `/cause-nodes/${body.id}`,
  schema: nodeEditSchema.shape({ id: field.id().required() }),
  quote: ({ text }) => text,
  apply: (view, { recordId, body, refusal }) =>
    refusal ||
    view.change(collection, recordId, ({ nodes }) => ({
      nodes: nodes.map((node) => (node.id === body.id ? { ...node, ...body } : node)),
    })),
};

const removeNode: WriteKind<{ id: string }> = {
  ...onTree,
  method: 'delete',
  path: ({ body }) => `/cause-nodes/${body.id}`,
  apply: (view, { recordId, body, refusal }) =>
    refusal ||
    view.change(collection, recordId, ({ nodes, actions }) => ({
      nodes: withoutNode(nodes, body.id),
      actions: actions.map((action) => (action.causeNodeId === body.id ? { ...action, causeNodeId: null } : action)),
    })),
};

export const accidentWrites = {
  'accident.report': report,
  'accident.edit': edit,
  'accident.sign': sign,
  'accident.delete': deletionWrite(collection),
  'cause.add': addNode,
  'cause.edit': editNode,
  'cause.remove': removeNode,
};
