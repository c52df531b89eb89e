import type { Extent, Point } from '@treile/domain';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Viewport } from './viewport';

interface PanZoomProps {
  size: Extent;
  /** Kept in sight whenever it changes. */
  focus?: Point & Extent;
  children: ReactNode;
}

const ZOOM_STEP = 1.3;

export function PanZoom({ size, focus, children }: PanZoomProps): ReactElement {
  const [viewport] = useState(() => new Viewport());
  const [frame, setFrame] = useState<Extent>();
  useEffect(() => {
    if (!frame) return;
    viewport.resize(frame, size);
    if (focus) viewport.reveal(focus);
  }, [viewport, frame, size, focus]);
  const wheel = { onWheel: ({ deltaX, deltaY }: WheelEvent): void => viewport.pan(-deltaX, -deltaY) };
  const transform = [...viewport.shift.getTranslateTransform(), { scale: viewport.scale }];
  return (
    <View style={styles.whole}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        {...viewport.handlers}
        {...wheel}
      >
        <Animated.View style={[styles.sheet, { width: size.width, height: size.height, transform }]}>
          {children}
        </Animated.View>
      </View>
      <Card style={styles.controls}>
        <IconButton label="Alejar" icon="zoomOut" onPress={() => viewport.zoom(1 / ZOOM_STEP)} />
        <IconButton label="Ver todo" icon="fit" onPress={() => viewport.fit()} />
        <IconButton label="Acercar" icon="zoomIn" onPress={() => viewport.zoom(ZOOM_STEP)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as object }),
  },
  sheet: { position: 'absolute', transformOrigin: 'left top' },
  controls: { position: 'absolute', right: 12, bottom: 12, flexDirection: 'row', gap: 0, padding: 0 },
});
