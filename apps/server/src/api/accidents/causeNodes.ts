import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  effectsOf,
  makesCycle,
  MAX_CAUSE_NODES,
  newNode,
  withoutNode,
  type CauseNode,
  type NodeEdit,
  type NodeInput,
} from '@treile/domain';
import { CauseNodes, Findings, type CauseNodeRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { findOwned } from '../../services/records';
import { investigate } from './accidents';
import { nodesOf, presentNode } from './queries';

function checkLinks(tree: CauseNode[], node: CauseNode): void {
  if (effectsOf(node).some((effectId) => !tree.some(({ id }) => id === effectId)))
    throw problems.notFound('El hecho al que apunta ya no está en el árbol.');
  if (makesCycle(tree, node))
    throw problems.invalid('Un hecho no puede ser causa de sí mismo ni de sus propias causas.', 'parentId');
}

async function lockTree(call: WriteCall, nodeId: string): Promise<{ row: CauseNodeRow; rows: CauseNodeRow[] }> {
  const { id } = await investigate(call, (await findOwned(call, CauseNodes, nodeId)).accidentId);
  return { row: await findOwned(call, CauseNodes, nodeId), rows: await nodesOf(call, id) };
}

export async function addNode(call: WriteCall, { input }: Arguments<NodeInput>): Promise<string> {
  const { id: accidentId } = await investigate(call, input.accidentId);
  const tree = await nodesOf(call, accidentId);
  if (tree.length >= MAX_CAUSE_NODES)
    throw problems.invalid(`Un árbol puede tener hasta ${MAX_CAUSE_NODES} hechos.`, 'text');
  const node = newNode(input.id ?? randomUUID(), input);
  checkLinks(tree, node);
  await CauseNodes.create({ ...node, orgId: call.orgId }, { transaction: call.transaction });
  call.log('accident', accidentId, 'node_added', { text: node.text, after: { ...node } });
  return node.id;
}

export async function editNode(call: WriteCall, { id, input }: Arguments<NodeEdit>): Promise<void> {
  const { row, rows } = await lockTree(call, id);
  const before = { ...presentNode(row) };
  const after = { ...before, ...input };
  if (isDeepStrictEqual(before, after)) return;
  checkLinks(rows, after);
  await row.update(input, { transaction: call.transaction });
  call.log('accident', row.accidentId, 'node_updated', { text: after.text, before, after });
}

export async function removeNode(call: WriteCall, { id }: Arguments): Promise<void> {
  const { transaction, orgId } = call;
  const { row, rows } = await lockTree(call, id);
  await CauseNodes.bulkCreate(
    withoutNode(rows.map(presentNode), id).map((node) => ({ ...node, orgId })),
    { updateOnDuplicate: ['parentId', 'otherEffectIds'], transaction },
  );
  await Findings.update({ causeNodeId: null }, { where: { sourceId: row.accidentId, causeNodeId: id }, transaction });
  await row.destroy({ transaction });
  call.log('accident', row.accidentId, 'node_removed', { text: row.text, before: { ...presentNode(row) } });
}
