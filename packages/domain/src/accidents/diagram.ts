import { graphlib, layout } from '@dagrejs/dagre';
import { connectorLabel, effectsOf, nodeKindLabels, nodeNumber, type CauseNode } from './causes';

export interface Point {
  x: number;
  y: number;
}

export interface Extent {
  width: number;
  height: number;
}

export interface DiagramBox extends Point, Extent {
  node: CauseNode;
  heading: string;
  /** Written to its left, under the connector. */
  label: string;
}

export interface Diagram extends Extent {
  boxes: DiagramBox[];
  /** Each runs from an effect, where its arrow is, to a cause. */
  connectors: { points: Point[]; arrow: Point[] }[];
}

type Link = [effectId: string, causeId: string];

/** In screen pixels. */
export const diagramSizes = { box: 184, padding: 10, font: 13, line: 17, label: 66, labelFont: 11 } as const;

const { box: BOX, padding: PADDING, line: LINE, label: LABEL } = diagramSizes;
/** Lower-case letters in a line of a default box, with room to spare, since each renderer wraps the text itself. */
const LINE_ROOM = 22;

export interface TreeMetrics {
  boxWidth: number;
  /** When omitted, each box is as tall as its text. */
  boxHeight?: number;
  /** The part of `columnGap` that holds a connector's label. */
  labelWidth: number;
  columnGap: number;
  rowGap: number;
}

const screenMetrics: TreeMetrics = { boxWidth: BOX, labelWidth: LABEL, columnGap: LABEL + 40, rowGap: 16 };

function countLines(text: string, boxWidth: number): number {
  const lineLength = (LINE_ROOM * (boxWidth - 2 * PADDING)) / (BOX - 2 * PADDING);
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = Infinity;
    for (const word of paragraph.split(' ')) {
      const length = word.length + 0.45 * word.replace(/[^\p{Lu}\dmw]/gu, '').length;
      const fits = used + 1 + length <= lineLength;
      if (!fits) lines += Math.max(1, Math.ceil(length / lineLength));
      used = fits ? used + 1 + length : length;
    }
  }
  return lines;
}

const linksIn = (nodes: CauseNode[]): Link[] =>
  nodes.flatMap((node) => effectsOf(node).map((id): Link => [id, node.id]));

/** Level beside each box and past each column that it skips; it climbs or falls only between columns. */
function routeConnector(centres: Point[], { boxWidth, labelWidth }: TreeMetrics): Diagram['connectors'][number] {
  const points = centres
    .flatMap(({ x, y }) => [
      { x: x - boxWidth / 2 - labelWidth, y },
      { x: x - boxWidth / 2, y },
      { x: x + boxWidth / 2, y },
      { x: x + boxWidth / 2 + 12, y },
    ])
    .slice(2, -2);
  const [{ x, y }] = points as [Point];
  return {
    points,
    arrow: [
      { x, y },
      { x: x + 8, y: y - 4 },
      { x: x + 8, y: y + 4 },
    ],
  };
}

/** Places a cause tree from left to right, effects first. */
export function layOutTree(nodes: CauseNode[], metrics = screenMetrics): Diagram {
  if (nodes.length === 0) return { width: 0, height: 0, boxes: [], connectors: [] };
  const { boxWidth, boxHeight, columnGap, rowGap } = metrics;
  const links = linksIn(nodes).filter(([effectId]) => nodeNumber(nodes, effectId) > 0);
  const graph = new graphlib.Graph().setGraph({
    rankdir: 'LR',
    ranksep: columnGap,
    nodesep: rowGap,
    marginx: 2,
    marginy: 2,
  });
  for (const { id, text } of nodes)
    graph.setNode(id, { width: boxWidth, height: boxHeight ?? 2 * PADDING + (1 + countLines(text, boxWidth)) * LINE });
  for (const [effectId, causeId] of links) graph.setEdge(effectId, causeId, {});
  layout(graph);

  const centreOf = (id: string): Point & Extent => graph.node(id);
  const { width, height } = graph.graph() as Extent;
  return {
    width,
    height,
    boxes: nodes.map((node) => {
      const { x, y, height: tall } = centreOf(node.id);
      const heading = `${nodeNumber(nodes, node.id)} · ${nodeKindLabels[node.kind]}`;
      const label = links.some(([, causeId]) => causeId === node.id) ? connectorLabel(nodes, node) : '';
      return { node, heading, label, x: x - boxWidth / 2, y: y - tall / 2, width: boxWidth, height: tall };
    }),
    connectors: links.map(([effectId, causeId]) => {
      const bends: Point[] = graph.edge(effectId, causeId).points.slice(1, -1);
      const centres = [centreOf(effectId), ...bends.filter((_bend, index) => index % 2 === 1), centreOf(causeId)];
      return routeConnector(centres, metrics);
    }),
  };
}
