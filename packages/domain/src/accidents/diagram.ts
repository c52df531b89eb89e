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
const COLUMN_GAP = LABEL + 40;
/** In lower-case letters, with room to spare, since each renderer wraps the text itself. */
const LINE_ROOM = 22;

function lineCount(text: string): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = Infinity;
    for (const word of paragraph.split(' ')) {
      const length = word.length + 0.45 * word.replace(/[^\p{Lu}\dmw]/gu, '').length;
      const fits = used + 1 + length <= LINE_ROOM;
      if (!fits) lines += Math.max(1, Math.ceil(length / LINE_ROOM));
      used = fits ? used + 1 + length : length;
    }
  }
  return lines;
}

const linksIn = (nodes: CauseNode[]): Link[] =>
  nodes.flatMap((node) => effectsOf(node).map((id): Link => [id, node.id]));

/** Level beside each box and past each column that it skips; it climbs or falls only between columns. */
function connector(centres: Point[]): Diagram['connectors'][number] {
  const points = centres
    .flatMap(({ x, y }) => [
      { x: x - BOX / 2 - LABEL, y },
      { x: x - BOX / 2, y },
      { x: x + BOX / 2, y },
      { x: x + BOX / 2 + 12, y },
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

/** Places a cause tree from left to right, effects first. `part` narrows it to some of its links. */
export function layOutTree(nodes: CauseNode[], part?: { ids: Set<string>; links: Link[] }): Diagram {
  const drawn = nodes.filter(({ id }) => part?.ids.has(id) ?? true);
  const links = part?.links ?? linksIn(nodes).filter(([effectId]) => nodeNumber(nodes, effectId) > 0);
  if (drawn.length === 0) return { width: 0, height: 0, boxes: [], connectors: [] };
  const graph = new graphlib.Graph().setGraph({
    rankdir: 'LR',
    ranksep: COLUMN_GAP,
    nodesep: 16,
    marginx: 2,
    marginy: 2,
  });
  for (const { id, text } of drawn)
    graph.setNode(id, { width: BOX, height: 2 * PADDING + (1 + lineCount(text)) * LINE });
  for (const [effectId, causeId] of links) graph.setEdge(effectId, causeId, {});
  layout(graph);

  const centreOf = (id: string): Point & Extent => graph.node(id);
  const { width, height } = graph.graph() as Extent;
  return {
    width,
    height,
    boxes: drawn.map((node) => {
      const { x, y, height: tall } = centreOf(node.id);
      const heading = `${nodeNumber(nodes, node.id)} · ${nodeKindLabels[node.kind]}`;
      const label = links.some(([, causeId]) => causeId === node.id) ? connectorLabel(nodes, node) : '';
      return { node, heading, label, x: x - BOX / 2, y: y - tall / 2, width: BOX, height: tall };
    }),
    connectors: links.map(([effectId, causeId]) => {
      const bends: Point[] = graph.edge(effectId, causeId).points.slice(1, -1);
      return connector([centreOf(effectId), ...bends.filter((_bend, index) => index % 2 === 1), centreOf(causeId)]);
    }),
  };
}

/** The same drawing in parts that each fit `room`. Every link is in one part, and a node may be in several. */
export function layOutInParts(nodes: CauseNode[], room: Extent): Diagram[] {
  const waiting = new Set(linksIn(nodes));
  const parts: Diagram[] = [];
  const drawFrom = (startId: string): Set<string> => {
    const part = { ids: new Set([startId]), links: [] as Link[] };
    for (const id of part.ids) {
      for (const link of [...waiting].filter(([effectId]) => effectId === id)) {
        const grown = layOutTree(nodes, { ids: new Set([...part.ids, link[1]]), links: [...part.links, link] });
        if (part.links.length > 0 && (grown.width > room.width || grown.height > room.height)) continue;
        part.ids.add(link[1]);
        part.links.push(link);
        waiting.delete(link);
      }
    }
    parts.push(layOutTree(nodes, part));
    return part.ids;
  };
  const reached = new Set(nodes.filter((node) => effectsOf(node).length === 0).flatMap(({ id }) => [...drawFrom(id)]));
  for (const id of reached)
    while ([...waiting].some(([effectId]) => effectId === id)) drawFrom(id).forEach((drawnId) => reached.add(drawnId));
  return parts;
}
