import { useEffect, useRef, type ReactElement } from 'react';
import Pad from 'signature_pad';
import useLatestCallback from 'use-latest-callback';
import { signatureColors } from '@/constants/Colors';
import { amountsToSignature, pen, type SignaturePadProps } from './pad';

const DENSITY = 2;

export function SignaturePad({ onChange }: SignaturePadProps): ReactElement {
  const ref = useRef<HTMLCanvasElement>(null);
  const report = useLatestCallback(onChange);
  useEffect(() => {
    const canvas = ref.current as HTMLCanvasElement;
    const pad = new Pad(canvas, { ...pen, penColor: signatureColors.ink, throttle: 0 });
    pad.addEventListener('endStroke', () => report(amountsToSignature(pad.toData()) ? pad.toDataURL() : ''));
    // Sizing a canvas wipes it, so the strokes are drawn again when the phone turns.
    const resizing = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth * DENSITY;
      canvas.height = canvas.offsetHeight * DENSITY;
      canvas.getContext('2d')?.scale(DENSITY, DENSITY);
      pad.fromData(pad.toData());
    });
    resizing.observe(canvas);
    return () => {
      resizing.disconnect();
      pad.off();
    };
  }, [report]);
  return (
    <canvas
      ref={ref}
      role="img"
      aria-label="Recuadro para firmar"
      style={{ width: '100%', height: '100%', cursor: 'crosshair' }}
    />
  );
}
