import { MIN_SIGNATURE_SPAN } from '@treile/domain';

export interface SignaturePadProps {
  /** After each stroke: the drawing as a PNG data URL, or an empty string while it is only a dot. */
  onChange: (drawing: string) => void;
  /** While a finger draws, the sheet around the pad must not scroll. */
  onDrawing: (drawing: boolean) => void;
}

export interface Stroke {
  points: { x: number; y: number }[];
}

export const pen = { minWidth: 1.2, maxWidth: 3 };

/** Whether the strokes ink enough columns or rows, which is how the server judges the image. */
export function amountsToSignature(strokes: Stroke[]): boolean {
  return (['x', 'y'] as const).some((axis) => {
    const inked = new Set<number>();
    for (const { points } of strokes) {
      const places = points.map((point) => Math.round(point[axis]));
      for (let place = Math.min(...places), end = Math.max(...places); place < end; place += 1) inked.add(place);
    }
    return inked.size >= MIN_SIGNATURE_SPAN;
  });
}
