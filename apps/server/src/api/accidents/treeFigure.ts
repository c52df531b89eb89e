import {
  connectorLabel,
  diagramSizes,
  effectsOf,
  layOutTree,
  nodeKindLabels,
  nodeNumber,
  type CauseNode,
  type Diagram,
  type DiagramBox,
  type NodeKind,
  type Point,
  type TreeMetrics,
} from '@treile/domain';
import type { CanvasElement, Content } from 'pdfmake/interfaces';
import * as block from '../../services/pdf/blocks';
import { table } from '../../services/pdf/table';
import { BODY_WIDTH, ink, tones } from '../../services/pdf/theme';

const HEADING = 'Árbol de causas';
const LEGEND =
  'Cada flecha va de la causa a su efecto. Borde redondo: hecho ocasional. Recto: permanente. Grueso: causa raíz.';
const MAX_HEIGHT = 560;

const fills: Record<NodeKind, string> = { fact: 'white', cause: tones.yellow.fill, root: tones.red.fill };

interface FigureStyle {
  metrics: TreeMetrics;
  /** Points per layout unit. Below `minScale` the text is too small to read. */
  minScale: number;
  maxScale: number;
  drawText: (box: DiagramBox, scale: number, number: number) => Content[];
}

const scalePoint = ({ x, y }: Point, scale: number): Point => ({ x: x * scale, y: y * scale });

function positionText(origin: Point, width: number, scale: number, stack: Content[]): Content {
  return { relativePosition: scalePoint(origin, scale), columns: [{ width: width * scale, stack, lineHeight: 1.05 }] };
}

function drawNodeText({ node, heading, x, y, width }: DiagramBox, scale: number): Content {
  const { padding, font, labelFont } = diagramSizes;
  return positionText({ x: x + padding, y: y + padding }, width - 2 * padding, scale, [
    { text: heading, fontSize: labelFont * scale, color: ink.muted, bold: true, marginBottom: 2 },
    { text: node.text, fontSize: font * scale },
  ]);
}

function drawConnectorLabel(label: string, origin: Point, width: number, scale: number): Content {
  return positionText(origin, width, scale, [
    { text: label, fontSize: diagramSizes.labelFont * scale, color: ink.muted, alignment: 'center' },
  ]);
}

const fullTextStyle: FigureStyle = {
  metrics: { boxWidth: 150, labelWidth: diagramSizes.label, columnGap: diagramSizes.label + 24, rowGap: 12 },
  minScale: 0.58,
  maxScale: 0.67,
  drawText: (box, scale) => [
    drawNodeText(box, scale),
    drawConnectorLabel(
      box.label,
      { x: box.x - diagramSizes.label, y: box.y + box.height / 2 + 3 },
      diagramSizes.label - 2,
      scale,
    ),
  ],
};

/** Fits six levels, by putting each connector's label below its cause. */
const compactStyle: FigureStyle = {
  ...fullTextStyle,
  metrics: { boxWidth: 120, labelWidth: 2, columnGap: 26, rowGap: 32 },
  drawText: (box, scale) => [
    drawNodeText(box, scale),
    drawConnectorLabel(box.label, { x: box.x, y: box.y + box.height + 2 }, box.width, scale),
  ],
};

const numberedStyle: FigureStyle = {
  metrics: { boxWidth: 20, boxHeight: 20, labelWidth: 6, columnGap: 40, rowGap: 5 },
  minScale: 0.5,
  maxScale: 1,
  drawText: ({ x, y, width }, scale, number) => [
    positionText({ x, y: y + 4.5 }, width, scale, [
      { text: String(number), fontSize: 9 * scale, bold: true, alignment: 'center' },
    ]),
  ],
};

function drawShapes({ boxes, connectors }: Diagram, scale: number): CanvasElement[] {
  const scalePoints = (points: Point[]): Point[] => points.map((point) => scalePoint(point, scale));
  return [
    ...connectors.flatMap(({ points, arrow }): CanvasElement[] => [
      { type: 'polyline', points: scalePoints(points), lineColor: ink.muted, lineWidth: 0.75 },
      { type: 'polyline', points: scalePoints(arrow), closePath: true, color: ink.muted },
    ]),
    ...boxes.map(({ node, width, height, ...corner }): CanvasElement => ({
      type: 'rect',
      ...scalePoint(corner, scale),
      w: width * scale,
      h: height * scale,
      r: node.permanent ? 0 : Math.min(18, height / 2) * scale,
      color: fills[node.kind],
      lineColor: node.kind === 'root' ? tones.red.color : ink.muted,
      lineWidth: node.kind === 'root' ? 1.5 : 0.75,
    })),
  ];
}

/** The whole tree on one page, or null if it would have to shrink below the style's `minScale`. */
function drawTree(nodes: CauseNode[], { metrics, minScale, maxScale, drawText }: FigureStyle): Content | null {
  const diagram = layOutTree(nodes, metrics);
  const scale = Math.min(maxScale, BODY_WIDTH / diagram.width, MAX_HEIGHT / diagram.height);
  if (scale < minScale) return null;
  return block.together(
    block.sectionHeading(HEADING),
    { text: LEGEND, style: 'small', marginBottom: 8 },
    { canvas: drawShapes(diagram, scale), relativePosition: { x: 0, y: 0 } },
    ...diagram.boxes.flatMap((box) => drawText(box, scale, nodeNumber(nodes, box.node.id))),
    // Positioned content takes no height, so an invisible line reserves it.
    { canvas: [{ type: 'line', x1: 0, x2: 0, y1: 0, y2: diagram.height * scale, lineWidth: 0, lineColor: 'white' }] },
  );
}

function listNodes(heading: Content, nodes: CauseNode[]): Content {
  return table({
    heading,
    dense: true,
    columns: [
      { label: 'N.º', width: 20 },
      { label: 'Hecho' },
      { label: 'Tipo', width: 50 },
      { label: 'Causa de', width: 60 },
    ],
    rows: nodes.map((node) => {
      const effectNumbers = effectsOf(node).map((id) => nodeNumber(nodes, id));
      return [
        block.strong(String(nodeNumber(nodes, node.id))),
        node.text,
        [nodeKindLabels[node.kind], block.small(node.permanent ? 'permanente' : 'ocasional')],
        [effectNumbers.join(', ') || '—', block.small(connectorLabel(nodes, node))],
      ];
    }),
  });
}

/** The cause tree with its heading. If its texts do not fit one page, it is drawn with numbers and a table lists them. */
export function treeFigure(nodes: CauseNode[]): Content[] {
  if (nodes.length === 0) return [];
  const fullTextFigure = drawTree(nodes, fullTextStyle) ?? drawTree(nodes, compactStyle);
  if (fullTextFigure) return [fullTextFigure];
  const numberedFigure = drawTree(nodes, numberedStyle);
  if (numberedFigure) return [numberedFigure, listNodes(block.subheading('Hechos del árbol'), nodes)];
  return [listNodes(block.sectionHeading(HEADING), nodes)];
}
