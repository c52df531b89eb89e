import type { Extent, Point } from '@treile/domain';
import { Animated, PanResponder, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

const MAX_ZOOM = 4;
export const VIEWPORT_MARGIN = 16;
const DRAG_THRESHOLD = 6;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

function fingerSpread({ nativeEvent: { touches } }: GestureResponderEvent): number {
  const [first, second] = touches;
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
}

/** Where a large drawing stands inside its frame. Moving it renders nothing again. */
export class Viewport {
  readonly shift = new Animated.ValueXY({ x: VIEWPORT_MARGIN, y: VIEWPORT_MARGIN });
  readonly scale = new Animated.Value(1);
  private view = { x: VIEWPORT_MARGIN, y: VIEWPORT_MARGIN, zoom: 1 };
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
    this.moveTo(this.view.x + dx, this.view.y + dy, this.view.zoom);
  }

  /** Around the middle of the frame. */
  zoom(factor: number): void {
    const { x, y, zoom } = this.view;
    const { width, height } = this.sizes.frame;
    const growth = clamp(zoom * factor, this.getFitZoom(), MAX_ZOOM) / zoom;
    this.moveTo(width / 2 + (x - width / 2) * growth, height / 2 + (y - height / 2) * growth, zoom * growth);
  }

  fit(): void {
    const { frame, content } = this.sizes;
    const zoom = this.getFitZoom();
    this.moveTo((frame.width - content.width * zoom) / 2, (frame.height - content.height * zoom) / 2, zoom);
  }

  /** Along each axis on which a part of the drawing is cut off, brings it to the middle. */
  reveal(part: Point & Extent): void {
    const { x, y, zoom } = this.view;
    const along = (shift: number, start: number, length: number, room: number): number =>
      shift + start * zoom >= 0 && shift + (start + length) * zoom <= room
        ? shift
        : room / 2 - (start + length / 2) * zoom;
    this.moveTo(
      along(x, part.x, part.width, this.sizes.frame.width),
      along(y, part.y, part.height, this.sizes.frame.height),
      zoom,
    );
  }

  /** The zoom at which all the content is visible, up to its natural size. */
  private getFitZoom(): number {
    const { frame, content } = this.sizes;
    return Math.min(
      1,
      (frame.width - 2 * VIEWPORT_MARGIN) / content.width,
      (frame.height - 2 * VIEWPORT_MARGIN) / content.height,
    );
  }

  private moveTo(x: number, y: number, zoom: number): void {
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
