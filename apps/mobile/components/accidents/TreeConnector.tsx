import type { Diagram, Point } from '@treile/domain';
import type { ReactElement } from 'react';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { useColors } from '@/hooks/appearance';

const STROKE_WIDTH = 1.5;

const formatPoints = (points: Point[]): string => points.map(({ x, y }) => `${x},${y}`).join(' ');

function getBounds(coordinates: number[]): [start: number, length: number] {
  const start = Math.floor(Math.min(...coordinates) - STROKE_WIDTH);
  return [start, Math.ceil(Math.max(...coordinates) + STROKE_WIDTH) - start];
}

/** Android draws each `Svg` into a bitmap and crashes on one over 100 MB, so each connector has a small one. */
export function TreeConnector({ points, arrow }: Diagram['connectors'][number]): ReactElement {
  const { muted } = useColors();
  const [left, width] = getBounds([...points, ...arrow].map(({ x }) => x));
  const [top, height] = getBounds([...points, ...arrow].map(({ y }) => y));
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={{ position: 'absolute', left, top }}
    >
      <Polyline points={formatPoints(points)} fill="none" stroke={muted} strokeWidth={STROKE_WIDTH} />
      <Polygon points={formatPoints(arrow)} fill={muted} />
    </Svg>
  );
}
