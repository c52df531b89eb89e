import {
  diagramSizes,
  layOutInParts,
  type CauseNode,
  type Diagram,
  type DiagramBox,
  type NodeKind,
  type Point,
} from '@treile/domain';
import type { CanvasElement, Content } from 'pdfmake/interfaces';
import * as block from '../../services/pdf/blocks';
import { BODY_WIDTH, ink, tones } from '../../services/pdf/theme';

/** Points to a pixel. It never shrinks: a tree that does not fit a page goes on in parts. */
const SCALE = 0.67;
const TALLEST = 560;

const fills: Record<NodeKind, string> = { fact: 'white', cause: tones.yellow.fill, root: tones.red.fill };
const scaled = ({ x, y }: Point): Point => ({ x: x * SCALE, y: y * SCALE });

function shapes({ boxes, connectors }: Diagram): CanvasElement[] {
  return [
    ...connectors.flatMap(({ points, arrow }): CanvasElement[] => [
      { type: 'polyline', points: points.map(scaled), lineColor: ink.muted, lineWidth: 0.75 },
      { type: 'polyline', points: arrow.map(scaled), closePath: true, color: ink.muted },
    ]),
    ...boxes.map(({ node, width, height, ...corner }): CanvasElement => ({
      type: 'rect',
      ...scaled(corner),
      w: width * SCALE,
      h: height * SCALE,
      r: node.permanent ? 0 : 12,
      color: fills[node.kind],
      lineColor: ink.muted,
      lineWidth: 0.75,
    })),
  ];
}

function words({ node, heading, label, x, y, width, height }: DiagramBox, note: string): Content[] {
  const { padding, font, labelFont, label: labelWidth } = diagramSizes;
  const placed = (at: Point, room: number, stack: Content[]): Content => ({
    relativePosition: scaled(at),
    columns: [{ width: room * SCALE, stack, lineHeight: 1.05 }],
  });
  return [
    placed({ x: x + padding, y: y + padding }, width - 2 * padding, [
      { text: [{ text: heading, bold: true }, note], fontSize: 7, color: ink.muted, marginBottom: 2 },
      { text: node.text, fontSize: font * SCALE },
    ]),
    placed({ x: x - labelWidth, y: y + height / 2 + 3 }, labelWidth - 2, [
      { text: label, fontSize: labelFont * SCALE, color: ink.muted, alignment: 'center' },
    ]),
  ];
}

/** The cause tree as a drawing, with its heading. */
export function treeFigure(nodes: CauseNode[]): Content[] {
  const parts = layOutInParts(nodes, { width: BODY_WIDTH / SCALE, height: TALLEST / SCALE });
  const noteFor = ({ node }: DiagramBox, index: number): string => {
    const next = parts.findIndex((part, later) => later > index && part.boxes.some((box) => box.node === node));
    return next < 0 ? '' : ` → parte ${next + 1}`;
  };
  return parts.map((part, index) =>
    block.together(
      block.sectionHeading(
        parts.length > 1 ? `Árbol de causas, parte ${index + 1} de ${parts.length}` : 'Árbol de causas',
      ),
      index === 0
        ? {
            text: 'Cada flecha va de la causa a su efecto. Esquinas redondas: hecho ocasional. Rectas: permanente.',
            style: 'small',
            marginBottom: 8,
          }
        : [],
      { canvas: shapes(part), relativePosition: { x: 0, y: 0 } },
      ...part.boxes.flatMap((box) => words(box, noteFor(box, index))),
      { canvas: [{ type: 'line', x1: 0, x2: 0, y1: 0, y2: part.height * SCALE, lineWidth: 0, lineColor: 'white' }] },
    ),
  );
}
