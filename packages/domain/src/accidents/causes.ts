import { array, boolean, object, type InferType } from 'yup';
import { editOf, field } from '../fields';

export const nodeKindLabels = { fact: 'Hecho', cause: 'Causa', root: 'Causa raíz' } as const;
export type NodeKind = keyof typeof nodeKindLabels;

export const MAX_CAUSE_NODES = 150;

export interface CauseNode {
  id: string;
  accidentId: string;
  /** Its effect. */
  parentId: string | null;
  /** Further effects of the same cause. */
  otherEffectIds: string[];
  text: string;
  kind: NodeKind;
  /** Drawn square. An occasional fact is drawn round. */
  permanent: boolean;
  /** Written on its connector, in place of the kind of link. */
  label: string;
}

export const nodeFormSchema = object({
  text: field.text(300).required('Escriba un hecho, sin juicios.'),
  kind: field.choice(nodeKindLabels),
  permanent: boolean(),
  label: field.text(30),
  parentId: field.id().nullable(),
  otherEffectIds: array(field.id().required()).max(10),
});
export const nodeCreateSchema = nodeFormSchema.shape({ id: field.id(), accidentId: field.id().required() });
export const nodeEditSchema = editOf(nodeFormSchema);
export type NodeInput = InferType<typeof nodeCreateSchema>;
export type NodeEdit = InferType<typeof nodeEditSchema>;

export function newNode(id: string, input: NodeInput): CauseNode {
  return { parentId: null, otherEffectIds: [], kind: 'fact', permanent: false, label: '', ...input, id };
}

export function effectsOf({ parentId, otherEffectIds }: CauseNode): string[] {
  return [...new Set([...(parentId ? [parentId] : []), ...otherEffectIds])];
}

/** A node and all that leads to it. None of them can be its effect. */
export function branchOf(nodes: CauseNode[], id: string): Set<string> {
  const branch = new Set([id]);
  for (const effect of branch) for (const node of nodes) if (effectsOf(node).includes(effect)) branch.add(node.id);
  return branch;
}

export function makesCycle(nodes: CauseNode[], node: CauseNode): boolean {
  const branch = branchOf(nodes, node.id);
  return effectsOf(node).some((id) => branch.has(id));
}

/** The causes of a removed node move up to its effect. */
export function withoutNode(nodes: CauseNode[], id: string): CauseNode[] {
  const heir = nodes.find((node) => node.id === id)?.parentId ?? null;
  return nodes
    .filter((node) => node.id !== id)
    .map((node) => ({
      ...node,
      parentId: node.parentId === id ? heir : node.parentId,
      otherEffectIds: node.otherEffectIds.filter((effect) => effect !== id),
    }));
}

export function connectorLabel(nodes: CauseNode[], cause: CauseNode): string {
  const [effect, another] = effectsOf(cause);
  if (!effect) return '';
  if (cause.label) return cause.label;
  if (another) return 'disyunción';
  return nodes.some((node) => node.id !== cause.id && effectsOf(node).includes(effect)) ? 'conjunción' : 'cadena';
}

/** Nodes are numbered in the order in which they were added. Zero for none. */
export function nodeNumber(nodes: CauseNode[], id: string | null): number {
  return nodes.findIndex((node) => node.id === id) + 1;
}
