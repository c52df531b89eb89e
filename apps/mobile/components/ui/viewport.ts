import type { Extent, Point } from '@treile/domain';
import { Animated, PanResponder, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

const [LEAST_ZOOM, MOST_ZOOM] = [0.1, 2.5];
const MARGIN = 16;
const DRAG_THRESHOLD = 6;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

function fingerSpread({ nativeEvent: { touches } }: GestureResponderEvent): number {
  const [first, second] = touches;
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
}

/** Where a large drawing stands inside its frame. Moving it renders nothing again. */
export class Viewport {
  readonly shift = new Animated.ValueXY({ x: MARGIN, y: MARGIN });
  readonly scale = new Animated.Value(1);
  private view = { x: MARGIN, y: MARGIN, zoom: 1 };
  private sizes = { frame: { width: 0, height: 0 }, content: { width: 0, height: 0 } };
  private grip = { dx: 0, dy: 0, spread: 0 };

  readonly handlers: GestureResponderHandlers = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (event, { dx, dy }) =>
      Math.hypot(dx, dy) > DRAG_THRESHOLD || fingerSpread(event) > 0,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => void (this.grip = { dx: 0, dy: 0, spread: 0 }),
    onPanResponderMove: (event, { dx, dy }) => {
      const spread = fingerSpread(event);
      this.pan(dx - this.grip.dx, dy - this.grip.dy);
      if (spread && this.grip.spread) this.zoom(spread / this.grip.spread);
      this.grip = { dx, dy, spread };
    },
  }).panHandlers;

  resize(frame: Extent, content: Extent): void {
    this.sizes = { frame, content };
  }

  pan(dx: number, dy: number): void {
    this.place(this.view.x + dx, this.view.y + dy, this.view.zoom);
  }

  /** Around the middle of the frame. */
  zoom(factor: number): void {
    const { x, y, zoom } = this.view;
    const { width, height } = this.sizes.frame;
    const growth = clamp(zoom * factor, LEAST_ZOOM, MOST_ZOOM) / zoom;
    this.place(width / 2 + (x - width / 2) * growth, height / 2 + (y - height / 2) * growth, zoom * growth);
  }

  fit(): void {
    const { frame, content } = this.sizes;
    const zoom = Math.min(1, (frame.width - 2 * MARGIN) / content.width, (frame.height - 2 * MARGIN) / content.height);
    this.place((frame.width - content.width * zoom) / 2, (frame.height - content.height * zoom) / 2, zoom);
  }

  /** Along each axis on which a part of the drawing is cut off, brings it to the middle. */
  reveal(part: Point & Extent): void {
    const { x, y, zoom } = this.view;
    const along = (shift: number, start: number, length: number, room: number): number =>
      shift + start * zoom >= 0 && shift + (start + length) * zoom <= room
        ? shift
        : room / 2 - (start + length / 2) * zoom;
    this.place(
      along(x, part.x, part.width, this.sizes.frame.width),
      along(y, part.y, part.height, this.sizes.frame.height),
      zoom,
    );
  }

  private place(x: number, y: number, zoom: number): void {
    const { frame, content } = this.sizes;
    const keptInSight = (shift: number, length: number, room: number): number =>
      clamp(shift, Math.min(0, room / 2 - length * zoom), room / 2);
    this.view = {
      x: keptInSight(x, content.width, frame.width),
      y: keptInSight(y, content.height, frame.height),
      zoom,
    };
    this.shift.setValue(this.view);
    this.scale.setValue(zoom);
  }
}
