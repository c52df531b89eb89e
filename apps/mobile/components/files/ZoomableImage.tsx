import type { Extent } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { PanZoom } from '@/components/ui/PanZoom';
import { VIEWPORT_MARGIN } from '@/components/ui/viewport';
import { FileImage } from './FileImage';

interface ZoomableImageProps {
  fileKey: string;
  label: string;
}

/** Phones decode an image at its layout size. A larger layout, scaled back down, keeps detail for zooming. */
const OVERSAMPLING = 2;

function getImageStyle({ width, height }: Extent): ViewStyle {
  return {
    width: width * OVERSAMPLING,
    height: height * OVERSAMPLING,
    transform: [{ scale: 1 / OVERSAMPLING }],
    transformOrigin: 'left top',
  };
}

/** The original image, fitted to the available space until the user zooms. */
export function ZoomableImage({ fileKey, label }: ZoomableImageProps): ReactElement {
  const [size, setSize] = useState<Extent>();
  const measureFrame = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setSize({ width: layout.width - 2 * VIEWPORT_MARGIN, height: layout.height - 2 * VIEWPORT_MARGIN });
  return (
    <View style={{ flex: 1 }} onLayout={measureFrame}>
      {size && (
        <PanZoom size={size}>
          <FileImage fileKey={fileKey} label={label} full fit="contain" style={getImageStyle(size)} />
        </PanZoom>
      )}
    </View>
  );
}
